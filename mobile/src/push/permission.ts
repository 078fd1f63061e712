import { create } from 'zustand';
import { pushService } from '@/platform/pushService';
import type { PushPermission } from '@/platform/pushTypes';

/** Empty until the system has been asked how things stand. */
export const usePushPermission = create<Partial<PushPermission>>(() => ({}));

export const recheckPushPermission = async (): Promise<void> =>
  usePushPermission.setState(await pushService.readPermission());

/** Call when the user has just done something that a notification would follow from. */
export const askForPushPermission = async (): Promise<void> =>
  usePushPermission.setState(await pushService.register());

export const turnOnNotifications = (): Promise<void> =>
  usePushPermission.getState().canAsk ? askForPushPermission() : pushService.openSettings();
