import { takePicked } from '../device';

export * from 'expo-image-picker/src/ImagePicker.types';

export const launchImageLibraryAsync = jest.fn(takePicked);
