import type { Show } from '@contract/shows';
import { View } from 'react-native';
import { menuFor } from '@/components/calendar/actionMenu';
import { useShowActions } from '@/components/calendar/ShowActions';
import { Button, goBack, RoundButton } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { useMe } from '@/store/sessionStore';

const SIZE = { size: 'compact', className: 'grow' } as const;

/** For the show's owner, its venue and the bands on its bill. */
export function ManageControls({ show }: { show: Show }) {
  const menu = menuFor(show, useMe(), useNow());
  const { openActions, run, actionSheets } = useShowActions({ onDeleted: goBack });
  if (menu.length === 0) return null;
  const manage = { label: 'Manage show', icon: 'more-horizontal', onPress: () => openActions(show) } as const;
  return (
    <View className="flex-row flex-wrap gap-2 py-1">
      {menu.some(({ name }) => name === 'cancel') ? (
        <>
          <Button
            {...SIZE}
            label="Edit"
            icon="edit-2"
            variant="secondary"
            onPress={() => run(show, 'edit')}
          />
          <Button {...SIZE} label="Cancel show" variant="danger" onPress={() => run(show, 'cancel')} />
          <RoundButton {...manage} />
        </>
      ) : (
        <Button {...SIZE} {...manage} variant="secondary" />
      )}
      {actionSheets}
    </View>
  );
}
