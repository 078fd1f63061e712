import type { SeriesAction, SeriesReach } from '@contract/series';
import { countWords } from '@contract/showWords';

interface ActionWords {
  verb: string;
  /** An action that cannot be taken back is confirmed for a single show too. */
  warning?: { title: string; message: string; confirmLabel: string };
}

export const ACTION_WORDS: Record<SeriesAction, ActionWords> = {
  edit: { verb: 'Change' },
  accept: { verb: 'Accept' },
  cancel: {
    verb: 'Cancel',
    warning: {
      title: 'Cancel this show?',
      message:
        'The listing stays, marked Cancelled, and everyone who is going is told. This cannot be undone.',
      confirmLabel: 'Cancel show',
    },
  },
  delete: {
    verb: 'Delete',
    warning: {
      title: 'Delete this show?',
      message: 'The listing disappears everywhere. This cannot be undone.',
      confirmLabel: 'Delete show',
    },
  },
  decline: {
    verb: 'Decline',
    warning: {
      title: 'Decline this show?',
      message: 'The listing stays in the feed, but not on your calendar. Whoever posted it is told.',
      confirmLabel: 'Decline show',
    },
  },
  untag: {
    verb: 'Untag',
    warning: {
      title: 'Remove your tag?',
      message: 'The show leaves your profile. Your name stays on the line-up as plain text.',
      confirmLabel: 'Remove tag',
    },
  },
};

export function describeReach(
  action: SeriesAction,
  { dates, datesWithGuests, isOpenEnded }: SeriesReach,
): string {
  const endsSeries = action === 'cancel' || action === 'delete';
  const beyond = endsSeries ? ', and the series ends' : ', and every date added later';
  const spared = action === 'delete' && datesWithGuests > 0;
  return [
    countWords(dates, 'date'),
    isOpenEnded ? beyond : '',
    spared ? `. ${countWords(datesWithGuests, 'date')} with RSVPs will stay, marked Cancelled` : '',
  ].join('');
}
