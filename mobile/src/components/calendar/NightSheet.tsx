import { roleIn } from '@contract/calendars';
import type { Show } from '@contract/shows';
import type { Day } from '@contract/time';
import { Button, Sheet, Text } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { openShow } from '@/utils/openShow';
import { sayDay } from '@/utils/readerWords';
import { ActionTiles } from './ActionTiles';
import { NightList } from './NightList';
import type { useShowActions } from './ShowActions';

interface Props {
  night: Day;
  shows: Show[];
  namesPlace: boolean;
  actions: ReturnType<typeof useShowActions>;
  onPost?: () => void;
  onClose: () => void;
}

/** A night's shows. Where there is only one, its actions are right here, which saves its owner a tap. */
export function NightSheet({ night, shows, namesPlace, actions, onPost, onClose }: Props) {
  const me = useMe();
  const managed = shows.find((show) => shows.length === 1 && roleIn(show, me.id));
  const closing =
    <Given extends unknown[]>(step: (...given: Given) => void) =>
    (...given: Given) => {
      onClose();
      step(...given);
    };

  return (
    <Sheet
      isOpen
      title={sayDay(night)}
      onClose={onClose}
      footer={
        onPost && (
          <Button
            label="Post another on this night"
            icon="plus"
            variant="quiet"
            size="compact"
            onPress={closing(onPost)}
          />
        )
      }
    >
      {shows.length === 0 && <Text>Nothing is on this night any more.</Text>}
      <NightList
        shows={shows}
        namesPlace={namesPlace}
        onOpen={closing(({ id }) => openShow(id))}
        onManage={managed ? undefined : closing(actions.openActions)}
      />
      {managed && <ActionTiles show={managed} onPick={closing(actions.run)} />}
    </Sheet>
  );
}
