import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { entriesSchema } from '@/posting/entries';
import { onSignOut, useSessionStore } from './sessionStore';

const draftSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** The night or the earlier show that it began from. */
  source: z.string().optional(),
  entries: entriesSchema,
  idempotencyKey: z.string(),
  /** The repeat of each try that went unanswered, and so may have been published. */
  unanswered: z.array(z.string()),
});
export type Draft = z.infer<typeof draftSchema>;

/** A browser forgets a picked file when the page is loaded again, so one that was not yet uploaded is gone. */
function withoutLostFiles({ entries, ...draft }: Draft): Draft {
  const isLost = (file: { url: string } | null) => file?.url.startsWith('blob:');
  const flyer = isLost(entries.flyer) ? null : entries.flyer;
  return { ...draft, entries: { ...entries, flyer, media: entries.media.filter((file) => !isLost(file)) } };
}

const storedSchema = z.object({ drafts: z.array(draftSchema.transform(withoutLostFiles)) });

interface DraftState {
  /** The latest first. There may be several, so that starting one post never costs another. */
  drafts: Draft[];
  hasLoaded: boolean;
}

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [], hasLoaded: false }), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ drafts }) => ({ drafts }),
    merge: (stored, state) => ({ ...state, ...storedSchema.safeParse(stored).data }),
    onRehydrateStorage: () => () => {
      useDraftStore.setState({ hasLoaded: true });
    },
  }),
);

const draftsBut = (id: string) => useDraftStore.getState().drafts.filter((draft) => draft.id !== id);

export function keepDraft(draft: Draft): void {
  useDraftStore.setState({ drafts: [draft, ...draftsBut(draft.id)] });
}

export function dropDraft(id: string): void {
  useDraftStore.setState({ drafts: draftsBut(id) });
}

/** With no source, the latest draft of any. */
export const findDraft = (ownerId: string, source?: string): Draft | undefined =>
  useDraftStore
    .getState()
    .drafts.find((draft) => draft.ownerId === ownerId && (!source || draft.source === source));

// A session that merely expired keeps its drafts for the next sign-in.
onSignOut(() => {
  if (useSessionStore.getState().lastEnding === 'left') useDraftStore.setState({ drafts: [] });
});
