import { showToast } from '@/design-system';
import { listenLive } from '@/live';
import { type PushService, type PushTarget, type PushWords, reminderIdOf } from './pushTypes';

// A timer stands still while the computer sleeps, so a long wait is taken in steps.
const LONGEST_STEP_MS = 30_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let openTarget: ((target: PushTarget) => void) | undefined;

async function readPermission() {
  const state = 'Notification' in window ? Notification.permission : 'denied';
  return { isAllowed: state === 'granted', canAsk: state === 'default' };
}

async function present({ title, body }: PushWords, target: PushTarget) {
  const open = () => {
    window.focus();
    openTarget?.(target);
  };
  try {
    new Notification(title, { body }).onclick = open;
  } catch {
    // Browsers on phones let only a service worker make one.
    showToast(`${title}: ${body}`, { icon: 'bell', action: { label: 'View', onPress: open } });
  }
}

async function cancel(reminderId: string) {
  clearTimeout(timers.get(reminderId));
  timers.delete(reminderId);
}

/** A browser has no scheduler, so its reminders fire only while the app is open in a tab. */
export const pushService: PushService = {
  readPermission,
  present,
  cancel,

  async register() {
    if ((await readPermission()).canAsk) await Notification.requestPermission();
    return readPermission();
  },

  async schedule(showId, at, words) {
    const reminderId = reminderIdOf(showId, at);
    const wait = () => {
      void cancel(reminderId);
      const left = at.getTime() - Date.now();
      if (left > 0) timers.set(reminderId, setTimeout(wait, Math.min(left, LONGEST_STEP_MS)));
      else void present(words, `/show/${showId}`);
    };
    wait();
    return reminderId;
  },

  onUpdate: (onNotice) => listenLive({ onNotice }),

  openSettings: async () =>
    showToast('Allow notifications for this site in your browser’s settings', { tone: 'info' }),

  listReminderIds: async () => [...timers.keys()],

  onTap(handler) {
    openTarget = handler;
    return () => (openTarget = undefined);
  },

  async clear() {
    for (const reminderId of timers.keys()) await cancel(reminderId);
  },
};
