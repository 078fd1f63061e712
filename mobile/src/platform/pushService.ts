import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { listenLive } from '@/live';
import {
  type PushPermission,
  type PushService,
  type PushTarget,
  type PushWords,
  reminderIdOf,
} from './pushTypes';

const CHANNEL_NAMES = { reminders: 'Show reminders', messages: 'Show news and requests' };

// Without a handler, nothing is shown while the app is open, which is the only time that messages arrive.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android files each notification under a channel, and asks for permission only once there is one. */
async function openChannel(channelId: keyof typeof CHANNEL_NAMES) {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, {
      name: CHANNEL_NAMES[channelId],
      importance,
    });
  }
  return channelId;
}

// Android 13 says "denied" before it has ever asked, so only `canAskAgain` tells whether to ask.
const permissionOf = ({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission => ({
  isAllowed: status === 'granted',
  canAsk: canAskAgain,
});

const readPermission = async () => permissionOf(await Notifications.getPermissionsAsync());

const contentOf = (words: PushWords, target: PushTarget) => ({ ...words, sound: true, data: { target } });

export const pushService: PushService = {
  readPermission,
  openSettings,

  async register() {
    await openChannel('reminders');
    const permission = await readPermission();
    if (permission.isAllowed || !permission.canAsk) return permission;
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  schedule: async (showId, at, words) =>
    Notifications.scheduleNotificationAsync({
      identifier: reminderIdOf(showId, at),
      content: contentOf(words, `/show/${showId}`),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: await openChannel('reminders'),
      },
    }),

  cancel: Notifications.cancelScheduledNotificationAsync,

  onUpdate: (onNotice) => listenLive({ onNotice }),

  listReminderIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async present(words, target) {
    const trigger = { channelId: await openChannel('messages') };
    await Notifications.scheduleNotificationAsync({ content: contentOf(words, target), trigger });
  },

  onTap(handler) {
    const take = (response: Notifications.NotificationResponse | null) => {
      const target = response?.notification.request.content.data?.target;
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      handler(target as PushTarget);
    };
    // The tap that launched the app came before any listener.
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
