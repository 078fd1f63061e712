import { roleIn } from '@contract/calendars';
import type { Show } from '@contract/shows';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { answerCalendarRequest, askToJoinLineup } from '@/api/calendarCalls';
import { ShowCard } from '@/components/feed/ShowCard';
import { Button, Sheet, showFailure, showToast, Text } from '@/design-system';
import { reportShow } from '@/live';
import { useMe } from '@/store/sessionStore';

const WAYS_IN = {
  join: {
    label: 'Yes, ask to join its line-up',
    take: (show: Show) => askToJoinLineup(show.id).then(() => showToast('Request sent')),
  },
  accept: {
    label: 'Yes, add it to my calendar',
    take: (show: Show) => answerCalendarRequest(show.id, true, 'one').then(reportShow),
  },
  open: { label: 'Yes, go to that show', take: () => Promise.resolve() },
};

function Candidate({ show, onSame }: { show: Show; onSame: (show: Show) => void }) {
  const me = useMe();
  const role = roleIn(show, me.id);
  const { label, take } =
    WAYS_IN[role === 'asked' ? 'accept' : !role && me.accountType === 'band' ? 'join' : 'open'];
  const taking = useMutation({
    mutationFn: () => take(show),
    onSuccess: () => onSame(show),
    onError: showFailure,
  });
  return (
    <View className="gap-2">
      <ShowCard show={show} />
      <Button label={label} size="compact" isBusy={taking.isPending} onPress={taking.mutate} />
    </View>
  );
}

/** The show that it is, or null to go back to the form. */
export type SameGigChoice = Show | 'different' | null;

export interface SameGigQuestion {
  shows: Show[];
  answer: (choice: SameGigChoice) => void;
}

export function SameGigSheet({ shows, answer }: SameGigQuestion) {
  const footer = <Button label="No, publish mine" variant="secondary" onPress={() => answer('different')} />;
  return (
    <Sheet isOpen title="Is this the same gig?" onClose={() => answer(null)} footer={footer}>
      <Text>This is already listed there that night. One listing keeps everyone’s RSVPs together.</Text>
      {shows.map((show) => (
        <Candidate key={show.id} show={show} onSame={answer} />
      ))}
    </Sheet>
  );
}
