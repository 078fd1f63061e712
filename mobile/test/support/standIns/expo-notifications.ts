import { randomUUID } from 'node:crypto';
import { askPermission, device, listen, readPermission } from '../device';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

export const getPermissionsAsync = () => readPermission(device.notifications);
export const requestPermissionsAsync = () => askPermission(device.notifications);

export async function scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
  const request = { identifier, content, trigger };
  if (trigger?.type) device.notifications.scheduled.set(identifier, request);
  else device.notifications.shown.push(request);
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...device.notifications.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void device.notifications.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => device.notifications.scheduled.clear();
export const dismissAllNotificationsAsync = async () => void device.notifications.shown.splice(0);

export const addNotificationResponseReceivedListener = (listener) =>
  listen('notificationTap', (request) => listener({ notification: { request } }));

export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
