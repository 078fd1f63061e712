import { isPoster } from '@contract/accounts';
import type { Show } from '@contract/shows';
import type { Day } from '@contract/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { askToConfirm, BlankState, Callout, goBack, Page } from '@/design-system';
import { entriesAgain, entriesSchema, newEntries } from '@/posting/entries';
import { noTries } from '@/posting/publish';
import { type Draft, dropDraft, findDraft, useDraftStore } from '@/store/draftStore';
import { useMe } from '@/store/sessionStore';
import { DraftForm } from './DraftForm';
import { FreshShow } from './FreshShow';

const TITLE = 'Post a show';

const askToStartOver = () =>
  askToConfirm({
    title: 'Start over?',
    message: 'This unfinished post will be deleted.',
    confirmLabel: 'Delete draft',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });

function NewPost({ night, earlier }: { night?: Day; earlier?: Show }) {
  const me = useMe();
  const source = earlier?.id ?? night;
  const untouched = entriesSchema.parse(earlier ? entriesAgain(earlier, me) : newEntries(me, night));

  function newDraft(): Draft {
    const tries = noTries();
    return { id: tries.idempotencyKey, ownerId: me.id, source, entries: untouched, ...tries };
  }
  const [resumed] = useState(() => findDraft(me.id, source));
  const [draft, setDraft] = useState(() => resumed ?? newDraft());

  async function startOver() {
    if (!(await askToStartOver())) return;
    dropDraft(draft.id);
    setDraft(newDraft());
  }

  // A booker who came from a day of the calendar goes back to fill the next one.
  const leave = (show: Show) => (night ? goBack() : router.replace(`/show/${show.id}`));

  return (
    <DraftForm key={draft.id} opened={draft} untouched={untouched} onDone={leave}>
      {draft === resumed && (
        <Callout
          icon="edit-3"
          message="Here is the post that you left unfinished."
          action={{ label: 'Start over', onPress: startOver }}
        />
      )}
      {draft !== resumed && earlier && (
        <Callout
          icon="copy"
          message="Copied from the earlier show. Choose a date, and check the flyer and the ticket link."
        />
      )}
    </DraftForm>
  );
}

export function PostScreen({ night, fromId }: { night?: Day; fromId?: string }) {
  const me = useMe();
  const hasLoaded = useDraftStore((state) => state.hasLoaded);
  if (!isPoster(me)) {
    return (
      <Page hasBack>
        <BlankState
          icon="mic"
          title="Bands and venues post shows"
          message="If you play or host gigs, change your account type."
          action={{ label: 'Open Settings', onPress: () => router.push('/settings') }}
        />
      </Page>
    );
  }
  if (!hasLoaded) return <Page title={TITLE} hasBack />;
  if (!fromId) return <NewPost night={night} />;
  return (
    <FreshShow id={fromId} title={TITLE}>
      {(show) => <NewPost earlier={show} />}
    </FreshShow>
  );
}
