import type { Show } from '@contract/shows';
import { useNavigation } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { clashesQuery } from '@/api/calendarQueries';
import { queryClient } from '@/api/queryClient';
import { showToast } from '@/design-system';
import { reportShow } from '@/live';
import type { Entries } from '@/posting/entries';
import { publishOnce } from '@/posting/publish';
import { clashQueryOf, isSame } from '@/posting/requests';
import { type Draft, dropDraft, keepDraft, useDraftStore } from '@/store/draftStore';
import { type SameGigChoice, type SameGigQuestion, SameGigSheet } from './SameGigSheet';
import { ShowForm } from './ShowForm';
import { useShowForm } from './useShowForm';

interface Props {
  opened: Draft;
  /** Entries that hold nothing of the poster's own, and so are not worth keeping. */
  untouched: Entries;
  onDone: (show: Show) => void;
  children?: ReactNode;
}

/** The form of a new show. Every change is kept on the phone until the show is published. */
export function DraftForm({ opened, untouched, onDone, children }: Props) {
  const navigation = useNavigation();
  const draft = useRef<Draft | null>(opened);
  const isKept = useDraftStore(({ drafts }) => drafts.some(({ id }) => id === opened.id));
  const [question, setQuestion] = useState<SameGigQuestion>();

  function revise(changes: Partial<Draft>) {
    if (!draft.current) return;
    draft.current = { ...draft.current, ...changes };
    if (isSame(draft.current.entries, untouched)) dropDraft(opened.id);
    else keepDraft(draft.current);
  }

  function finish(show: Show) {
    draft.current = null;
    dropDraft(opened.id);
    // The poster may have left while it was being sent.
    if (navigation.isFocused()) onDone(show);
  }

  async function askIfListed(entries: Entries) {
    const { sameGigs } = await queryClient.fetchQuery(clashesQuery(clashQueryOf(entries)));
    if (sameGigs.length === 0) return 'different';
    const choice = await new Promise<SameGigChoice>((answer) => setQuestion({ shows: sameGigs, answer }));
    setQuestion(undefined);
    return choice;
  }

  async function save(entries: Entries) {
    const tries = draft.current;
    if (!tries) return;
    // On a retry the question has been answered, and the show that it found could be this very one.
    const choice = tries.unanswered.length > 0 ? 'different' : await askIfListed(entries);
    if (choice === null) return;
    if (choice !== 'different') return finish(choice);

    const show = await publishOnce(entries, tries, revise);
    reportShow(show);
    const awaitsVenue = show.venueId !== null && !show.venueAccepted;
    showToast(awaitsVenue ? 'Published. The venue has been asked to add it' : 'Published');
    finish(show);
  }

  const showForm = useShowForm(opened.entries, { onChange: (entries) => revise({ entries }), save });
  return (
    <>
      <ShowForm {...showForm} subtitle={isKept ? 'Draft saved' : undefined}>
        {children}
      </ShowForm>
      {question && <SameGigSheet {...question} />}
    </>
  );
}
