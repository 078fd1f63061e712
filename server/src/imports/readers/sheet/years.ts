import { DAY_MS } from '@contract/time';
import type { WrittenDate } from './writtenDates';

interface Undated {
  date: WrittenDate;
  headingYear: number | undefined;
}

/** A date in a run of rows, with the number of New Years between the run's first row and it. */
interface Step extends Undated {
  turns: number;
}

// A sheet lists what is coming: a date three months back is as likely as one nine months on.
const PAST_WEIGHT = 3;
const ABOUT_TO_BEGIN_MS = 14 * DAY_MS;
const OUT_OF_ORDER_MS = 32 * DAY_MS;
// Rows further apart than this on average could be in order by chance.
const SPARSE_MS = 100 * DAY_MS;

const timeIn = (year: number, { date, turns }: Step) => Date.UTC(year + turns, date.month - 1, date.day);

const wrongWeekdays = (run: Step[], year: number) =>
  run.filter(
    (step) =>
      step.date.weekday !== undefined && new Date(timeIn(year, step)).getUTCDay() !== step.date.weekday,
  ).length;

/** The year of a run's first row: the one that its weekdays fit, then its heading's, then the nearest to now. */
function firstYearOf(run: Step[], now: number): number {
  const thisYear = new Date(now).getUTCFullYear();
  const headed = run.filter((step) => step.headingYear !== undefined);
  const middle = headed[Math.floor(headed.length / 2)];
  const distance = (year: number) => {
    const times = run.map((step) => timeIn(year, step));
    const [first, last] = [times.reduce((a, b) => Math.min(a, b)), times.reduce((a, b) => Math.max(a, b))];
    return Math.max(0, first - now - ABOUT_TO_BEGIN_MS, (now - last) * PAST_WEIGHT);
  };
  const nearby = [thisYear + 1, thisYear, thisYear - 1].sort((a, b) => distance(a) - distance(b));
  const years = middle?.headingYear === undefined ? nearby : [middle.headingYear - middle.turns, ...nearby];
  const wrong = years.map((year) => wrongWeekdays(run, year));
  return years[wrong.indexOf(Math.min(...wrong))] ?? thisYear;
}

/** The rows as one run through the calendar, forwards or backwards, unless they are in no order. */
function runOf(rows: Undated[]): Step[] | undefined {
  const run: Step[] = [];
  const directions = new Set<number>();
  let length = 0;
  for (const row of rows) {
    const previous = run.at(-1);
    const step = { ...row, turns: previous?.turns ?? 0 };
    const gap = () => timeIn(2000, step) - timeIn(2000, previous ?? step);
    step.turns -= Math.round(gap() / (366 * DAY_MS));
    if (Math.abs(gap()) > OUT_OF_ORDER_MS) directions.add(Math.sign(gap()));
    length += Math.abs(gap());
    run.push(step);
  }
  return directions.size > 1 || length > (run.length - 1) * SPARSE_MS ? undefined : run;
}

function likeliestYears(rows: Undated[], now: number): number[] {
  const run = rows.length > 0 ? runOf(rows) : undefined;
  if (run) {
    const year = firstYearOf(run, now);
    // A few wrong weekdays are slips of the pen. More mean that the rows are no single run after all.
    if (wrongWeekdays(run, year) <= run.length / 3) return run.map(({ turns }) => year + turns);
  }
  return rows.map((row) => firstYearOf([{ ...row, turns: 0 }], now));
}

/** A year for each date that has none, so that a list that runs from November to February turns the year once. */
export function inferYears(rows: Undated[], now: number): number[] {
  const years = likeliestYears(rows, now);
  const [first = 0] = years;
  const days = rows.map(({ date }) => date.month * 100 + date.day);
  const ascends = new Set(days).size > 2 && days.every((day, index) => day >= (days[index - 1] ?? 0));
  if (!ascends || first !== new Date(now).getUTCFullYear()) return years;
  // Read in January, the "Dec 31" below February and March is not last week's.
  return rows.map((row, index) =>
    row.headingYear === undefined && wrongWeekdays([{ ...row, turns: 0 }], first) === 0
      ? Math.max(first, years[index] ?? 0)
      : (years[index] ?? 0),
  );
}
