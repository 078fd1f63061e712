import { describe, expect, test } from 'vitest';
import { dateCell, entriesOf, read, sheet, startsOf, timeCell, workbook } from './support';

const dated = (...dates) => sheet('Date\tBand', ...dates.map((date) => `${date}\tLow Tide`));
const daysOf = async (file, options = {}) =>
  (await startsOf(file, options)).map((start) => start?.slice(0, 10));

describe('dates', () => {
  // prettier-ignore
  test.each([
    '2027-03-19', '2027/3/19', '20270319', '3/19/2027', '3/19/27', '19/03/2027', '19.3.27', '19. 3. 2027', '3/19',
    '19-Mar-27', '19/March/2027', 'March 19th, 2027', 'Fri, Mar 19', 'FRIDAY 19TH OF MARCH', 'Mar 19 (Fri)',
    "Mar. 19 '27", 'Fri 3/19', 'Fr., 19. März 2027', '19 de marzo de 2027', 'vendredi 19 mars', 'Mar 19-21', '46465',
    '２０２７年３月１９日', '2027-03-19 00:00:00', '2027-03-19T00:00:00+00:00',
  ])('%s is 19 March 2027, with no time', async (date) => {
    expect(await entriesOf(dated(date))).toMatchObject([{ start: '2027-03-19T20:00', timeTba: true, problem: undefined }]);
  });

  // prettier-ignore
  test.each([
    '3/19/27 - 3/21/27', '3.19.27-3.21.27', '3/19 & 3/20', '2027-03-19 to 2027-03-21', 'Fri 19 March - Sat 20 March',
    '19 March – 2 April 2027', '19 March – 2 January 2028',
  ])('%s is listed on its first day, with no time and a note', async (dates) => {
    expect(await entriesOf(dated(dates))).toMatchObject([
      { start: '2027-03-19T20:00', timeTba: true, notes: [`It is listed on the first day of “${dates}”.`] },
    ]);
  });

  test('a second night after a comma is no hour', async () => {
    expect(await entriesOf(dated('Apr 16, 17'))).toMatchObject([
      { start: '2027-04-16T20:00', timeTba: true },
    ]);
  });

  test('one date that reads only one way settles the whole column, whatever was answered before', async () => {
    expect(await daysOf(dated('3/4/2027', '25/4/2027'), { dateOrder: 'monthFirst' })).toEqual([
      '2027-04-03',
      '2027-04-25',
    ]);
    expect(await daysOf(dated('3/4/2027', '4/25/2027'))).toEqual(['2027-03-04', '2027-04-25']);
  });

  test('so does a weekday, or a pattern in the header', async () => {
    expect(await daysOf(dated('Sat 3/4/2027', '5/6/2027'))).toEqual(['2027-04-03', '2027-06-05']);
    expect(await daysOf(sheet('Date (mm/dd/yyyy),Band', '3/4/2027,Low Tide'))).toEqual(['2027-03-04']);
  });

  test('an order that nothing settles is asked, and no row is guessed meanwhile', async () => {
    const file = dated('3/4/2027', '5/5/2027');
    expect(await read(file)).toMatchObject({
      dateQuestion: { example: '3/4/2027', dayFirst: '2027-04-03', monthFirst: '2027-03-04' },
      entries: [
        { start: undefined, problem: '“3/4/2027” could have the day or the month first' },
        { start: '2027-05-05T20:00' },
      ],
    });
    expect(await daysOf(file, { dateOrder: 'dayFirst' })).toEqual(['2027-04-03', '2027-05-05']);
    expect((await read(dated('13/4/2027', '4/13/2027', '3/4/2027'))).dateQuestion).toBeDefined();
  });

  test.each([
    [
      ['Dec 19', 'Jan 2', 'Feb 6'],
      ['2026-12-19', '2027-01-02', '2027-02-06'],
    ],
    [
      ['Jan 9', 'May 1', 'Sep 4', 'Dec 18', 'Jan 8'],
      ['2027-01-09', '2027-05-01', '2027-09-04', '2027-12-18', '2028-01-08'],
    ],
    [
      ['Jun 5', 'Feb 6', 'Aug 7', 'Mar 6'],
      ['2027-06-05', '2027-02-06', '2027-08-07', '2027-03-06'],
    ],
    [
      ['Fri Mar 12', 'Fri Nov 5'],
      ['2027-03-12', '2027-11-05'],
    ],
    [['Thu Mar 12'], ['2026-03-12']],
  ])('%j get their years', async (written, days) => {
    expect(await daysOf(dated(...written))).toEqual(days);
  });

  test('headings and columns supply the month and the year', async () => {
    expect(
      await daysOf(sheet('Date,Band', 'DECEMBER 2027', 'Sat 4,Low Tide', 'January 2028,', '8th,Moth')),
    ).toEqual(['2027-12-04', '2028-01-08']);
    expect(await daysOf(sheet('Year,Month,Day,Band', '2027,3,4,Low Tide'))).toEqual(['2027-03-04']);
  });

  test('a date that is missing, impossible or on another weekday is named', async () => {
    const entries = await entriesOf(
      dated('Fri Mar 5', 'Sat Mar 6', 'Sun Mar 7', 'Mon Mar 12', '2027-02-30', 'TBD', ''),
    );
    expect(entries.slice(3).map(({ problem }) => problem)).toEqual([
      expect.stringMatching(/^The weekday does not fit “Mon Mar 12”, which is Friday,? 12 March 2027$/),
      '“2027-02-30” is not a date',
      '“TBD” is not a date',
      'It has no date',
    ]);
  });
});

describe('times', () => {
  const timesOf = async (header, cells) => {
    const [{ doors, start, end }] = await entriesOf(sheet(`Date\t${header}`, `2027-03-12\t${cells}`));
    return [doors, start, end].map((wall) => wall?.slice(8) ?? '-').join(' ');
  };

  test.each([
    ['7:30', '- 12T19:30 -'],
    ['8', '- 12T20:00 -'],
    ['11am', '- 12T11:00 -'],
    ['09:30', '- 12T09:30 -'],
    ['12:30', '- 12T12:30 -'],
    ['12 noon', '- 12T12:00 -'],
    ['midnight', '- 13T00:00 -'],
    ['7:30:00 PM', '- 12T19:30 -'],
    ['7.30pm', '- 12T19:30 -'],
    ['20h30', '- 12T20:30 -'],
    ['1930', '- 12T19:30 -'],
    ['0.8125', '- 12T19:30 -'],
    ['9-1', '- 12T21:00 13T01:00'],
    ['Doors 7 / Show 8', '12T19:00 12T20:00 -'],
    ['7pm doors, 8pm show', '12T19:00 12T20:00 -'],
    ['8pm (doors 7)', '12T19:00 12T20:00 -'],
    ['Soundcheck 5pm, Doors 7pm, Show 8:30pm', '12T19:00 12T20:30 -'],
    ['Load in 5 show 9', '- 12T21:00 -'],
    ['5pm load-in, 9pm show', '- 12T21:00 -'],
    ['9pm (load in at 5)', '- 12T21:00 -'],
    ['2 sets from 9', '- 12T21:00 -'],
    ['9 until 11', '- 12T21:00 12T23:00'],
  ])('%s', async (cell, times) => {
    expect(await timesOf('Time', cell)).toBe(times);
  });

  test.each([
    ['7\t8\t11', '12T19:00 12T20:00 12T23:00'],
    ['7:00\t\t', '12T19:00 12T19:00 -'],
    ['11am\t11:30\t2', '12T11:00 12T11:30 12T14:00'],
    ['23:00\t00:30\t04:00', '12T23:00 13T00:30 13T04:00'],
    ['\t21:00\t01:00', '- 12T21:00 13T01:00'],
  ])('doors, show and end columns: %j', async (cells, times) => {
    expect(await timesOf('Doors\tShow\tEnd', cells)).toBe(times);
  });

  test.each(['2 sets', 'until 11pm', 'Load-in 4pm'])('%s is no start', async (cell) => {
    expect(await entriesOf(sheet('Date,Time', `2027-03-12,${cell}`))).toMatchObject([
      { timeTba: true, notes: [`“${cell}” was not taken as a start time.`] },
    ]);
  });

  test.each(['3/19/27 - 9pm', '3/19/27 - 9-11', '19.3.27 - 21.00', 'Mar 19 - 9:00'])(
    '%s starts at nine',
    async (cell) => {
      expect(await startsOf(dated(cell))).toEqual(['2027-03-19T21:00']);
    },
  );

  test('in a 24-hour column 11:00 is the morning, and 7:30 still the evening', async () => {
    const file = sheet(
      'Date,Time',
      ...['19:00', '20:00', '21:00', '11:00', '7:30'].map((time) => `2027-03-12,${time}`),
    );
    expect((await startsOf(file)).slice(3)).toEqual(['2027-03-12T11:00', '2027-03-12T19:30']);
  });

  test('a time can share the date’s cell, with an offset too', async () => {
    expect(
      await entriesOf(dated('Fri Mar 12 @ 8pm', '12 Mar 21:00', '2027-03-12T20:00:00-05:00')),
    ).toMatchObject([
      { start: '2027-03-12T20:00', zone: undefined, timeAssumed: false },
      { start: '2027-03-12T21:00' },
      { start: '2027-03-13T01:00', zone: 'UTC' },
    ]);
  });

  test('midnight to midnight is a whole day, but midnight in UTC is an instant', async () => {
    const allDay = sheet('Date,Start,End', '2027-03-12,12:00:00 AM,12:00:00 AM');
    expect(await entriesOf(allDay)).toMatchObject([{ timeTba: true }]);
    expect(await entriesOf(dated('2027-03-13T00:00:00Z'))).toMatchObject([
      { start: '2027-03-13T00:00', zone: 'UTC' },
    ]);
  });

  test('Excel’s date and time cells', async () => {
    const rows = [
      ['Date', 'Time'],
      [dateCell('2027-03-04'), timeCell(19, 10)],
      [dateCell('2027-03-05'), timeCell(7, 30)],
      [dateCell('2027-03-06T22:20Z')],
    ];
    rows.forEach((row, index) => (row[2] = index ? 'Low Tide' : 'Band'));
    expect(await startsOf(workbook({ Gigs: rows }))).toEqual([
      '2027-03-04T19:10',
      '2027-03-05T19:30',
      '2027-03-06T22:20',
    ]);
  });
});
