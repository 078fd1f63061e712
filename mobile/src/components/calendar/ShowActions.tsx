import type { SeriesAction, SeriesScope } from '@contract/series';
import type { Show } from '@contract/shows';
import { router } from 'expo-router';
import { useState } from 'react';
import { answerCalendarRequest, cancelShow, deleteShow, editShow, removeMyTag } from '@/api/calendarCalls';
import { type ShowCall, useShowChange } from '@/api/calendarQueries';
import { isOnline } from '@/api/connection';
import { unanswered } from '@/api/failures';
import { Sheet, showFailure, showToast } from '@/design-system';
import { sayWhen } from '@/utils/readerWords';
import type { ActionName } from './actionMenu';
import { ActionTiles } from './ActionTiles';
import { MoveSheet } from './MoveSheet';
import { useScopeQuestion } from './ScopeSheet';
import { TimesSheet } from './TimesSheet';

interface ScopedAction {
  call: (id: string, scope: SeriesScope) => ReturnType<ShowCall>;
  done: string;
}

const SCOPED: Record<Exclude<SeriesAction, 'edit'>, ScopedAction> = {
  cancel: { call: cancelShow, done: 'Show cancelled' },
  delete: {
    call: (id, scope) => deleteShow(id, scope).then(() => ({ id, isDeleted: true })),
    done: 'Deleted',
  },
  accept: { call: (id, scope) => answerCalendarRequest(id, true, scope), done: 'Added to your calendar' },
  decline: { call: (id, scope) => answerCalendarRequest(id, false, scope), done: 'Declined' },
  untag: { call: removeMyTag, done: 'Tag removed' },
};

/** All that an owner, a host or a tagged band can do with a show. Render `actionSheets` once, anywhere. */
export function useShowActions({ onDeleted }: { onDeleted?: () => void } = {}) {
  const [open, setOpen] = useState<{ sheet: 'menu' | 'move' | 'times'; show: Show }>();
  const { askScope, scopeSheet } = useScopeQuestion();
  const change = useShowChange();
  const close = () => setOpen(undefined);

  async function perform(show: Show, name: ActionName) {
    if (!isOnline()) throw unanswered('offline');
    if (name === 'edit') return router.push(`/show/${show.id}/edit`);
    if (name === 'duplicate') return router.push(`/post?from=${show.id}`);
    if (name === 'move' || name === 'times') return setOpen({ sheet: name, show });
    if (name === 'soldOut') {
      await change.mutateAsync(() => editShow(show.id, { soldOut: !show.soldOut }));
      return showToast(show.soldOut ? 'On sale again' : 'Marked sold out');
    }
    const scope = await askScope(show, name);
    if (!scope) return;
    await change.mutateAsync(() => SCOPED[name].call(show.id, scope));
    showToast(SCOPED[name].done + (scope === 'following' ? ': this and later dates' : ''));
    if (name === 'delete') onDeleted?.();
  }

  function run(show: Show, name: ActionName) {
    close();
    perform(show, name).catch(showFailure);
  }

  const actionSheets = (
    <>
      {open?.sheet === 'menu' && (
        <Sheet isOpen title={open.show.title} subtitle={sayWhen(open.show)} onClose={close}>
          <ActionTiles show={open.show} onPick={run} />
        </Sheet>
      )}
      {open?.sheet === 'move' && <MoveSheet show={open.show} onClose={close} />}
      {open?.sheet === 'times' && <TimesSheet show={open.show} onClose={close} />}
      {scopeSheet}
    </>
  );
  return {
    openActions: (show: Show) => setOpen({ sheet: 'menu', show }),
    run,
    actionSheets,
    isBusy: change.isPending,
  };
}
