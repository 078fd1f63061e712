import { isGoingAhead, type ShowDetail } from '@contract/shows';
import { router } from 'expo-router';
import { Platform, View } from 'react-native';
import { useRsvp, useSave } from '@/api/markQueries';
import { RemindersOffBanner } from '@/components/messages/RemindersOffBanner';
import { Button, Callout, RoundButton, showFailure } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { askForPushPermission } from '@/push/permission';
import { openLink } from '@/utils/links';

const WHY_CLOSED = {
  active: { tone: 'secondary', icon: 'clock', message: 'This show is over' },
  cancelled: { tone: 'danger', icon: 'x-circle', message: 'This show is not going ahead' },
  hidden: {
    tone: 'violet',
    icon: 'eye-off',
    message: 'Reported: only its owner and moderators see this show',
  },
} as const;

export function PlanControls({ show }: { show: ShowDetail }) {
  const rsvp = useRsvp(show);
  const save = useSave(show);
  const isOpen = useNow((now) => isGoingAhead(show, now));
  const { ticketUrl } = show;
  const toggleRsvp = () => rsvp.toggle().then(rsvp.isOn ? undefined : askForPushPermission, showFailure);
  const openTickets = (url: string) =>
    Platform.OS === 'web' ? openLink(url) : router.push(`/show/${show.id}/tickets`);

  return (
    <View className="gap-3">
      {isOpen && rsvp.isOn && show.going && <RemindersOffBanner />}
      {!isOpen && (
        <Callout
          {...WHY_CLOSED[show.status]}
          action={rsvp.isOn ? { label: 'Withdraw', onPress: toggleRsvp } : undefined}
        />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <RoundButton
          icon="heart"
          label={save.isOn ? 'Saved' : 'Save'}
          variant={save.isOn ? 'accent' : 'chip'}
          onPress={() => save.toggle().catch(showFailure)}
        />
        {isOpen && ticketUrl !== null && (
          <Button
            label="Tickets"
            variant="secondary"
            className="grow"
            onPress={() => openTickets(ticketUrl)}
          />
        )}
        <Button
          {...(isOpen && rsvp.isOn
            ? { label: 'Going', icon: 'check', variant: 'secondary' }
            : { label: 'RSVP', variant: isOpen ? 'primary' : 'secondary' })}
          disabled={!isOpen}
          className="min-w-[120px] grow-[2] basis-0"
          onPress={toggleRsvp}
        />
      </View>
    </View>
  );
}
