import type { Show } from '@contract/shows';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { editShow } from '@/api/calendarCalls';
import { hasFailureCode, RequestFailure } from '@/api/failures';
import { freshShowQuery } from '@/api/postQueries';
import { queryClient } from '@/api/queryClient';
import { useScopeQuestion } from '@/components/calendar/ScopeSheet';
import { BlankState, Page, showToast } from '@/design-system';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { reportShow } from '@/live';
import { type Entries, entriesOf } from '@/posting/entries';
import { changedFields, editOf } from '@/posting/requests';
import { useMe } from '@/store/sessionStore';
import { FreshShow } from './FreshShow';
import { ShowForm } from './ShowForm';
import { useShowForm } from './useShowForm';

const TITLE = 'Edit show';
const STALE =
  'Not saved: this show was changed after you opened it. The form now has those changes and yours. Check it and save again.';

const differs = (show: Show, entries: Entries) => Object.keys(editOf(entriesOf(show), entries)).length > 0;

function EditForm({ opened }: { opened: Show }) {
  const navigation = useNavigation();
  const [show, setShow] = useState(opened);
  const [hasChanges, setHasChanges] = useState(false);
  const { allowLeaving } = useLeaveGuard(hasChanges);
  const { askScope, scopeSheet } = useScopeQuestion();

  function leave(saved: Show) {
    reportShow(saved);
    showToast('Saved');
    allowLeaving();
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(`/show/${saved.id}`);
  }

  async function save(entries: Entries, refill: (entries: Entries) => void) {
    if (!differs(show, entries)) return leave(show);
    const scope = await askScope(show, 'edit');
    if (!scope) return;
    try {
      leave(await editShow(show.id, { ...editOf(entriesOf(show), entries), version: show.version }, scope));
    } catch (error) {
      if (!hasFailureCode(error, 'stale_edit')) throw error;
      const latest = await queryClient.fetchQuery(freshShowQuery(show.id));
      const merged = { ...entriesOf(latest), ...changedFields(entriesOf(show), entries) };
      // The newer version may be this same edit, from a try that went unanswered.
      if (!differs(latest, merged)) return leave(latest);
      setShow(latest);
      refill(merged);
      throw new RequestFailure(error.status, error.code, STALE);
    }
  }

  const showForm = useShowForm(entriesOf(opened), {
    onChange: (entries) => setHasChanges(differs(show, entries)),
    save,
  });
  return (
    <>
      <ShowForm {...showForm} show={show} subtitle={show.seriesId ? 'Part of a series' : undefined} />
      {scopeSheet}
    </>
  );
}

function Closed({ show, isOwner }: { show: Show; isOwner: boolean }) {
  const action = isOwner
    ? { label: 'Post again', onPress: () => router.replace(`/post?from=${show.id}`) }
    : { label: 'See the show', onPress: () => router.replace(`/show/${show.id}`) };
  const title = isOwner
    ? 'A cancelled show cannot be edited'
    : 'Only the account that posted a show can edit it';
  return (
    <Page title={TITLE} hasBack>
      <BlankState icon="lock" title={title} action={action} />
    </Page>
  );
}

export function EditShowScreen({ id }: { id: string }) {
  const me = useMe();
  return (
    <FreshShow id={id} title={TITLE}>
      {(show) => {
        const isOwner = show.ownerId === me.id;
        return isOwner && show.status !== 'cancelled' ? (
          <EditForm opened={show} />
        ) : (
          <Closed show={show} isOwner={isOwner} />
        );
      }}
    </FreshShow>
  );
}
