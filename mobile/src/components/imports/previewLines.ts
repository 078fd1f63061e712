import { monthOf } from '@contract/calendars';
import { groupBy } from '@contract/lists';
import type { ImportPreview, ImportRow, MissingShow } from '@contract/imports';
import { nightOf } from '@contract/nights';
import { sayMonth } from '@/components/calendar/monthLayout';
import type { Tone } from '@/design-system';

export const ACTION_LOOKS: Record<ImportRow['action'], { label: string; tone: Tone }> = {
  create: { label: 'New', tone: 'accent' },
  update: { label: 'Changed', tone: 'info' },
  cancel: { label: 'Cancelled', tone: 'danger' },
  skip: { label: 'Skipped', tone: 'muted' },
  unchanged: { label: 'Unchanged', tone: 'muted' },
};

export type RowFilter = 'all' | ImportRow['action'];

export type PreviewLine = { key: string } & (
  | { kind: 'heading'; title: string; hint?: string }
  | { kind: 'missing'; show: MissingShow }
  | { kind: 'series'; id: string; first: ImportRow; rows: ImportRow[]; isOpen: boolean }
  | { kind: 'row'; row: ImportRow }
);

export function filtersOf({ rows }: ImportPreview) {
  const filters = (Object.keys(ACTION_LOOKS) as ImportRow['action'][]).map((value) => ({
    value,
    label: ACTION_LOOKS[value].label,
    count: rows.filter(({ action }) => action === value).length,
  }));
  return [
    { value: 'all' as const, label: 'All', count: rows.length },
    ...filters.filter(({ count }) => count > 0),
  ];
}

const headed = (title: string, lines: PreviewLine[], hint?: string): PreviewLine[] =>
  lines.length > 0 ? [{ kind: 'heading', key: title, title, hint }, ...lines] : [];

const lineOf = (row: ImportRow): PreviewLine => ({ kind: 'row', key: `row ${row.id}`, row });

function byStart(a: ImportRow, b: ImportRow) {
  const [first, second] = [a.startsAtLocal ?? '', b.startsAtLocal ?? ''];
  return first < second ? -1 : Number(first > second);
}

/** Missing shows first, then each series folded to one line, then the single dates by month. */
export function linesOf(
  preview: ImportPreview,
  filter: RowFilter,
  openSeriesId: string | undefined,
): PreviewLine[] {
  const shown = preview.rows.filter(({ action }) => filter === 'all' || action === filter).sort(byStart);
  const bySeries = groupBy(shown, (row) => row.seriesId);
  const isSingle = ({ seriesId }: ImportRow) =>
    seriesId === undefined || bySeries.get(seriesId)?.length === 1;
  const byMonth = groupBy(
    shown.filter(isSingle),
    ({ startsAtLocal }) => startsAtLocal && monthOf(nightOf(startsAtLocal)),
  );

  const missing = filter === 'all' ? preview.missing : [];
  const isSkipped = (rows: ImportRow[]) => rows.every(({ action, needs }) => action === 'skip' && !needs);
  const seriesLines = (ofSkipped: boolean) =>
    [...bySeries].flatMap(([id = '', rows]): PreviewLine[] => {
      const [first] = rows;
      if (!first || isSingle(first) || isSkipped(rows) !== ofSkipped) return [];
      const isOpen = id === openSeriesId;
      return [
        { kind: 'series', key: `series ${id}`, id, first, rows, isOpen },
        ...(isOpen ? rows.map(lineOf) : []),
      ];
    });
  return [
    ...headed(
      'No longer announced',
      missing.map((show) => ({ kind: 'missing', key: show.showId, show })),
      'These shows stay unless you tick them to be cancelled.',
    ),
    ...headed('Repeating', seriesLines(false)),
    ...[...byMonth].flatMap(([month, rows]) => headed(month ? sayMonth(month) : 'No date', rows.map(lineOf))),
    ...headed('Repeating, skipped', seriesLines(true)),
  ];
}
