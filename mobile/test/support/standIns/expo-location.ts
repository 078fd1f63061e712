import { askPermission, device, readPermission } from '../device';

export { LocationAccuracy as Accuracy } from 'expo-location/build/Location.types';

export const getForegroundPermissionsAsync = () => readPermission(device.location);
export const requestForegroundPermissionsAsync = () => askPermission(device.location);

export async function getLastKnownPositionAsync() {
  const { status, position } = device.location;
  if (status !== 'granted') throw new Error('Location permission is required');
  return (
    position && {
      coords: { latitude: position.lat, longitude: position.lng, accuracy: 10 },
      timestamp: Date.now(),
    }
  );
}

export async function getCurrentPositionAsync() {
  const fix = await getLastKnownPositionAsync();
  if (!fix) throw new Error('Current location is unavailable');
  return fix;
}
