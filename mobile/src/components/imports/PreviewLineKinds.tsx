import type { ImportRow, MissingShow } from '@contract/imports';
import { countWords } from '@contract/showWords';
import { Text, type Tone } from '@/design-system';
import { sayStart, sayStartClock } from './importWords';
import { PreviewLineFrame } from './PreviewLineFrame';
import { ACTION_LOOKS } from './previewLines';
import { isTicked, type SetTicks, type Ticks } from './ticks';

interface Ticking {
  ticks: Ticks;
  onTick: SetTicks;
}

type Fact = string | false | null | undefined;

function Facts({ label, tone, facts }: { label: string; tone: Tone; facts: Fact[] }) {
  return (
    <Text variant="label" weight="regular" tone="muted">
      <Text variant="label" weight="semibold" tone={tone}>
        {label}
      </Text>
      {facts.map((fact) => (fact ? ` · ${fact}` : '')).join('')}
    </Text>
  );
}

function Remark({ text, tone = 'muted' }: { text: Fact; tone?: Tone }) {
  return text ? (
    <Text variant="label" weight="regular" tone={tone}>
      {text}
    </Text>
  ) : null;
}

function lookOf(row: ImportRow, isIn: boolean): { label: string; tone: Tone } {
  if (row.needs) return { label: `Needs a ${row.needs}`, tone: 'warning' };
  if (row.offer && isIn) return ACTION_LOOKS[row.offer];
  return row.offer && !row.problem ? { label: 'Left out', tone: 'muted' } : ACTION_LOOKS[row.action];
}

function sayPlace({ title, venueName, address, town, approximate }: ImportRow) {
  const where = approximate ? `${town} (approximate)` : address;
  return where && (title.includes(venueName) ? where : `${venueName} · ${where}`);
}

/** "Needs a place" says it all where the file names none. */
const sayProblem = ({ needs, listedPlace, problem }: ImportRow) =>
  (needs !== 'place' || listedPlace) && problem;

function sayChanges({ was, changes = [], title, startsAtLocal }: ImportRow) {
  if (!was) return undefined;
  const before = [
    was.title !== title && `“${was.title}”`,
    was.startsAtLocal !== startsAtLocal && sayStart(was),
  ].filter(Boolean);
  return `Changes ${changes.join(', ')}${before.length > 0 ? `. Was ${before.join(', ')}` : ''}`;
}

export function RowLine({
  row,
  ticks,
  onTick,
  onCorrect,
}: Ticking & { row: ImportRow; onCorrect: (row: ImportRow) => void }) {
  const { id, title, startsAtLocal, timeTba, offer, needs } = row;
  const isIn = isTicked(row, ticks);
  // A series' dates sit under no month's heading.
  const time = startsAtLocal && (row.seriesId ? sayStart : sayStartClock)({ startsAtLocal, timeTba });
  return (
    <PreviewLineFrame
      title={title}
      start={startsAtLocal}
      isFaded={!isIn && !needs}
      tick={offer && { label: `Include ${title}`, state: isIn, onChange: (next) => onTick([id], next) }}
      onPress={needs || offer === 'create' || offer === 'update' ? () => onCorrect(row) : undefined}
    >
      <Facts {...lookOf(row, isIn)} facts={[time, row.soldOut && 'Sold out']} />
      <Remark text={isIn ? sayPlace(row) : sayProblem(row)} />
      <Remark text={offer === 'update' && sayChanges(row)} />
      <Remark
        text={isIn && row.looksLike && `Looks like “${row.looksLike}”, which is already listed`}
        tone="warning"
      />
      <Remark text={isIn && row.notes.join(' ')} />
    </PreviewLineFrame>
  );
}

interface SeriesProps extends Ticking {
  first: ImportRow;
  rows: ImportRow[];
  isOpen: boolean;
  onToggle: () => void;
}

export function SeriesLine({ first, rows, isOpen, onToggle, ticks, onTick }: SeriesProps) {
  const offered = rows.filter((row) => row.offer);
  const ticked = offered.filter((row) => isTicked(row, ticks));
  const [lead, isIn] = [ticked[0] ?? offered[0] ?? first, ticked.length > 0];
  const { title, startsAtLocal, timeTba } = first;
  const dates = `${isIn && ticked.length < rows.length ? `${ticked.length} of ` : ''}${countWords(rows.length, 'date')}`;
  const tick = {
    label: `Include every date of ${title}`,
    state: isIn && (ticked.length === offered.length || ('mixed' as const)),
    onChange: (next: boolean) =>
      onTick(
        offered.map(({ id }) => id),
        next,
      ),
  };
  const lookalikes = ticked.filter((row) => row.looksLike).length;
  return (
    <PreviewLineFrame
      title={title}
      icon="repeat"
      isFaded={!isIn}
      isOpen={isOpen}
      tick={offered.length > 0 ? tick : undefined}
      onPress={onToggle}
    >
      <Facts {...lookOf(lead, isIn)} facts={[dates]} />
      <Remark
        text={
          (!isIn && sayProblem(lead)) || (startsAtLocal && `From ${sayStart({ startsAtLocal, timeTba })}`)
        }
      />
      <Remark text={isIn && sayPlace(lead)} />
      <Remark
        text={lookalikes > 0 && `${countWords(lookalikes, 'date')} may be listed already`}
        tone="warning"
      />
    </PreviewLineFrame>
  );
}

export function MissingLine({ show, ticks, onTick }: Ticking & { show: MissingShow }) {
  const isDoomed = ticks.get(show.showId) ?? false;
  return (
    <PreviewLineFrame
      title={show.title}
      start={show.startsAtLocal}
      tick={{
        label: `Cancel ${show.title}`,
        state: isDoomed,
        onChange: (next) => onTick([show.showId], next),
      }}
    >
      <Facts
        label={isDoomed ? 'Will be cancelled' : 'Stays'}
        tone={isDoomed ? 'danger' : 'warning'}
        facts={[sayStart(show)]}
      />
      <Remark text={show.reason + (show.rsvpCount > 0 ? ` · ${show.rsvpCount} going` : '')} />
    </PreviewLineFrame>
  );
}
