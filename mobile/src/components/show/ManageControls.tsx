import { roleIn } from '@contract/calendars';
import { phaseOf } from '@contract/nights';
import type { Show } from '@contract/shows';
import { View } from 'react-native';
import { useShowActions } from '@/components/calendar/ShowActions';
import { Button, goBack, RoundButton } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { useMe } from '@/store/sessionStore';

/** For the show's owner, its venue and the bands on its bill. */
export function ManageControls({ show }: { show: Show }) {
  const role = roleIn(show, useMe().id);
  const isPast = useNow((now) => phaseOf(show, now) === 'past');
  const { openActions, run, actionSheets } = useShowActions({ onDeleted: goBack });
  if (!role) return null;
  const manage = { label: 'Manage show', icon: 'more-horizontal', onPress: () => openActions(show) } as const;
  return (
    <View className="flex-row flex-wrap gap-2 py-1">
      {role === 'owner' && show.status !== 'cancelled' && !isPast ? (
        <>
          <Button
            label="Edit"
            icon="edit-2"
            variant="secondary"
            size="compact"
            className="grow"
            onPress={() => run(show, 'edit')}
          />
          <Button
            label="Cancel show"
            variant="danger"
            size="compact"
            className="grow"
            onPress={() => run(show, 'cancel')}
          />
          <RoundButton {...manage} />
        </>
      ) : (
        <Button {...manage} variant="secondary" size="compact" className="grow" />
      )}
      {actionSheets}
    </View>
  );
}
