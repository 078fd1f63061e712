import { isPoster } from '@contract/accounts';
import type { ShowTab } from '@contract/social';
import { router } from 'expo-router';
import { BlankState } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { openFeed } from '@/utils/links';

const HEADLINES = {
  posted: { icon: 'music', title: 'No shows posted' },
  liked: { icon: 'heart', title: 'No saved flyers' },
  attending: { icon: 'calendar', title: 'No plans yet' },
} as const;

const FIND_SHOWS = { label: 'Find shows', onPress: openFeed };

const NEXT_STEPS = {
  posted: {
    message: 'Put up a flyer, and fans nearby see it at once.',
    action: { label: 'Add your first show', onPress: () => router.push('/post') },
  },
  liked: { message: 'Tap the heart on a show to keep it here.', action: FIND_SHOWS },
  attending: { message: 'RSVP to a show to keep it here and get a reminder.', action: FIND_SHOWS },
};

const BECOME_A_POSTER = {
  message: 'Bands and venues post shows. You can change your account type in Settings.',
};

export function BlankTab({ tab, isMine }: { tab: ShowTab; isMine: boolean }) {
  const me = useMe();
  const nextStep = tab === 'posted' && !isPoster(me) ? BECOME_A_POSTER : NEXT_STEPS[tab];
  return (
    <BlankState
      {...HEADLINES[tab]}
      {...(isMine ? nextStep : { message: 'Try another tab, or check back later.' })}
    />
  );
}
