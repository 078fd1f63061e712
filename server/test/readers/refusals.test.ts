import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { SHOW_LIMITS } from '@contract/showInput';
import { attempt, calendar, dateCell, entriesOf, event, sheet, timeCell, workbook } from './support';

const repeating = (rule) => calendar(event('SUMMARY:Drone', 'DTSTART:20270312T200000Z', `RRULE:${rule}`));
const manyRows = (count) => `Date,Band\n${'2027-03-12,Low Tide\n'.repeat(count)}`;

const CALENDAR = calendar(
  event(
    'UID:a',
    'SUMMARY:Jam',
    'DTSTART;TZID="(UTC+01:00) Berlin":20270319T210000',
    'DURATION:PT2H',
    'RRULE:FREQ=MONTHLY;BYDAY=-1FR;UNTIL=20271001T000000Z',
    'EXDATE:20270430T190000Z',
  ),
  event(
    'UID:a',
    'RECURRENCE-ID;RANGE=THISANDFUTURE:20270528T190000Z',
    'DTSTART:20270529T190000Z',
    'GEO:52.5;13.4',
  ),
  event(
    'SUMMARY:SOLD OUT! Café 5-8PM',
    'DTSTART;VALUE=DATE:20270312',
    'DESCRIPTION:<p>Hi &amp\\; bye</p>',
    'LOCATION:Shed\\, 1 Oak St\\, Cary',
  ),
);
const SHEET = sheet(
  'Spring 2027',
  'Date,Doors,Show,Band,Time zone,End date',
  '"Fri, Mar 12",7,8-11pm,Low Tide,EST,',
  '13/3/27,,20h30,"Moth ""2""",UTC+1,14/3/27',
);
const WORKBOOK = workbook({
  Gigs: [
    ['Date', 'Time', 'Band'],
    [dateCell('2027-03-12'), timeCell(20), 'Low Tide'],
  ],
});

test.each([
  ['nothing', '', 'empty_file', /empty/],
  ['blank lines', '\n ,,\r\n', 'empty_file', /empty/],
  ['a header alone', 'Date,Band\n', 'empty_file', /no rows/],
  ['a calendar with no events', calendar(), 'empty_file', /no events/],
  ['half a calendar', CALENDAR.slice(0, -20), 'cut_off_file', /cut off/],
  ['half a workbook', WORKBOOK.slice(0, 600), 'cut_off_file', /cut off/],
  ['a sheet cut inside quotes', 'Date,Band\n2027-03-12,"Low Ti', 'cut_off_file', /row 2 is never closed/],
  ['a sheet cut inside a row', `${manyRows(3)}2027-0`, 'cut_off_file', /1 of 2 columns/],
  ['a calendar with a piece missing', CALENDAR.replace('END:VEVENT', ''), 'unreadable_file', /damaged/],
  ['prose', 'Dear all,\nsee you soon', 'unreadable_file', /No dates/],
  ['a sign-in page', '<!DOCTYPE html><html>', 'unreadable_file', /web page/],
  ['a PDF', '%PDF-1.7', 'unreadable_file', /PDF/],
  ['another encoding', Buffer.from('Date,Band\n2027-03-12,Café', 'latin1'), 'unreadable_file', /UTF-8/],
  ['some other zip', zipSync({ 'a.txt': new Uint8Array(9) }), 'unreadable_file', /not an .xlsx/],
  ['over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1), 'file_too_large', /10 MB/],
  [
    'a workbook that unpacks too far',
    workbook({ Gigs: ' '.repeat(53_000_000) }),
    'file_too_large',
    /unpacks/,
  ],
  [
    'a workbook with one far-off cell',
    workbook({ Gigs: '<row r="900000"><c r="XFD900000"><v>1</v></c></row>' }),
    'file_too_large',
    /cells/,
  ],
  ['5,001 shows', manyRows(5001), 'too_many_shows', /5,000/],
  ['a rule for every second', repeating('FREQ=SECONDLY'), 'endless_rule', /Drone/],
  ['a billion minutes', repeating('FREQ=MINUTELY;COUNT=1000000000'), 'endless_rule', /Drone/],
])('%s is refused with the cause', async (_, file, code, cause) => {
  expect(await attempt(file)).toEqual({ refusal: { code, message: expect.stringMatching(cause) } });
});

test('5,000 shows are read, and a rule that never comes round ends', async () => {
  expect(await entriesOf(manyRows(5000))).toHaveLength(5000);
  expect(await entriesOf(repeating('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'))).toHaveLength(1);
});

test('a mangled file gives sound entries or a named refusal', async () => {
  const debris = fc.oneof(
    fc.constantFrom(
      '',
      '"',
      ',',
      ';',
      ':',
      '\n',
      '\0',
      '0',
      '9',
      '99999999',
      '-',
      'Z',
      ';INTERVAL=0',
      'END:VEVENT\r\n',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const splices = fc.array(fc.tuple(fc.noBias(fc.nat(9999)), fc.nat(6), debris), {
    minLength: 1,
    maxLength: 5,
  });
  const wall = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;
  const property = fc.asyncProperty(
    fc.constantFrom(CALENDAR, SHEET, WORKBOOK),
    splices,
    async (whole, edits) => {
      const file = edits.reduce((bytes, [where, length, text]) => {
        const at = where % bytes.length;
        // A zip survives only while its parts stay where they are.
        const removed = whole === WORKBOOK ? Buffer.byteLength(text) : length;
        return Buffer.concat([bytes.subarray(0, at), Buffer.from(text), bytes.subarray(at + removed)]);
      }, Buffer.from(whole));
      const result = await attempt(file);
      if ('refusal' in result) return void expect(result.refusal.message).toMatch(/^\w.+\.$/s);
      const { entries } = structuredClone(result.listings);
      expect(new Set(entries.map(({ key }) => key)).size).toBe(entries.length);
      for (const { start, problem, title = '' } of entries) {
        if (!problem) expect(start).toMatch(wall);
        expect(title.length).toBeLessThanOrEqual(SHOW_LIMITS.title);
      }
      expect(JSON.stringify(result)).not.toContain('\\u0000');
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 1500 });
});
