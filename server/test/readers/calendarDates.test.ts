import { describe, expect, test } from 'vitest';
import { calendar, entriesOf, event, read, startsOf } from './support';

const friday = (...lines) =>
  event('UID:jam', 'SUMMARY:Jam', 'DTSTART;TZID=Europe/Berlin:20270319T210000', ...lines);
const changed = (original, ...lines) => event('UID:jam', `RECURRENCE-ID${original}`, ...lines);

describe('repeats', () => {
  test('a rule keeps its wall time across a clock change, less the dates excluded in UTC', async () => {
    const file = calendar(friday('RRULE:FREQ=WEEKLY;COUNT=4', 'EXDATE:20270319T200000Z,20270402T190000Z'));
    expect(await startsOf(file)).toEqual(['2027-03-26T21:00', '2027-04-09T21:00']);
  });

  test.each([
    ['20270402T185959Z', 2],
    ['20270402T190000Z', 3],
    ['20270402', 3],
  ])('UNTIL=%s leaves %i dates', async (until, count) => {
    expect(await startsOf(calendar(friday(`RRULE:FREQ=WEEKLY;UNTIL=${until};`)))).toHaveLength(count);
  });

  test('RDATE adds dates and periods, and the first date counts once', async () => {
    const file = calendar(
      friday('RDATE:20270319T200000Z,20270501T180000Z/PT2H', 'RDATE;VALUE=DATE:20270601'),
    );
    expect(await startsOf(file)).toEqual(['2027-03-19T21:00', '2027-05-01T20:00', '2027-06-01T21:00']);
  });

  test('moved and cancelled dates keep the key of the date that the rule gave them', async () => {
    const file = calendar(
      changed(':20270326T200000Z', 'DTSTART;TZID=Europe/Berlin:20270327T220000', 'SUMMARY:Saturday Jam'),
      friday('RRULE:FREQ=WEEKLY;COUNT=3'),
      changed(';TZID=Europe/Berlin:20270402T210000', 'STATUS:CANCELLED'),
    );
    expect(await entriesOf(file)).toMatchObject([
      { key: 'jam#2027-03-19', seriesKey: 'jam', cancelled: false },
      { key: 'jam#2027-03-26', title: 'Saturday Jam', start: '2027-03-27T22:00' },
      { key: 'jam#2027-04-02', title: 'Jam', start: '2027-04-02T21:00', cancelled: true },
    ]);
  });

  test('a change to this and future dates carries on', async () => {
    const file = calendar(
      friday('RRULE:FREQ=WEEKLY;COUNT=3'),
      changed(';RANGE=THISANDFUTURE:20270326T200000Z', 'DTSTART;TZID=Europe/Berlin:20270326T193000'),
    );
    expect(await startsOf(file)).toEqual(['2027-03-19T21:00', '2027-03-26T19:30', '2027-04-02T19:30']);
  });

  test('a changed date that was excluded afterwards is gone', async () => {
    const file = calendar(
      friday('RRULE:FREQ=WEEKLY;COUNT=2', 'EXDATE:20270326T200000Z', 'SEQUENCE:2'),
      changed(':20270326T200000Z', 'DTSTART:20270327T200000Z', 'SEQUENCE:1'),
    );
    expect(await startsOf(file)).toEqual(['2027-03-19T21:00']);
  });

  test.each([';TZID=GMT Standard Time:20270610T000000', ':20270609T230000Z', ';VALUE=DATE:20270610'])(
    'an all-day date is moved by RECURRENCE-ID%s',
    async (original) => {
      const series = event('UID:jam', 'DTSTART;VALUE=DATE:20270603', 'RRULE:FREQ=WEEKLY;COUNT=2');
      const file = calendar(series, changed(original, 'DTSTART;VALUE=DATE:20270611'));
      expect(await startsOf(file)).toEqual(['2027-06-03T20:00', '2027-06-11T20:00']);
    },
  );

  test('a bad rule or date is that entry’s problem alone', async () => {
    const file = calendar(
      friday('RRULE:FREQ=OFTEN'),
      event('DTSTART:20270230T200000'),
      event('DTSTART:20270401T200000'),
    );
    expect((await entriesOf(file)).map(({ problem }) => problem)).toEqual([
      '“20270230T200000” is not a date',
      'Its repeat rule “FREQ=OFTEN” cannot be read',
      undefined,
    ]);
  });
});

describe('zones', () => {
  const custom = [
    'BEGIN:VTIMEZONE',
    'TZID:Custom',
    'BEGIN:STANDARD',
    'TZOFFSETTO:-0600',
    'END:STANDARD',
    'BEGIN:DAYLIGHT',
    'TZOFFSETTO:-0500',
    'END:DAYLIGHT',
    'END:VTIMEZONE',
  ];

  test.each([
    ['Pacific Standard Time', 'America/Los_Angeles'],
    ['W. Europe Standard Time', 'Europe/Berlin'],
    ['"(UTC-06:00) Central Time (US & Canada)"', 'America/Chicago'],
    ['(UTC-05:00) Eastern Time (US & Canada)', 'America/New_York'],
    ['"(GMT+01:00) Brussels, Copenhagen, Madrid, Paris"', 'Europe/Paris'],
    ['/mozilla.org/20070129_1/Europe/Lisbon', 'Europe/Lisbon'],
    ['EST', 'America/New_York'],
    ['Custom', 'America/Chicago'],
    ['Atlantis', undefined],
  ])('TZID=%s is %s', async (name, zone) => {
    const [entry] = await entriesOf(calendar(event(`DTSTART;TZID=${name}:20270710T200000`), ...custom));
    expect(entry).toMatchObject({ start: '2027-07-10T20:00', zone });
    expect(entry.notes).toHaveLength(zone ? 0 : 1);
  });

  test('a Windows zone is the owner’s own where it covers that', async () => {
    const file = calendar(event('DTSTART;TZID=Pacific Standard Time:20270115T200000'));
    expect(await entriesOf(file, { zone: 'America/Vancouver' })).toMatchObject([
      { zone: 'America/Vancouver' },
    ]);
  });

  test('an end is on the clock of the start, and one that is not after it is dropped', async () => {
    const file = calendar(
      event('DTSTART;TZID=America/New_York:20270312T210000', 'DTEND:20270313T060000Z'),
      event('DTSTART:20270314T210000', 'DURATION:PT1H30M'),
      event('DTSTART:20270315T210000', 'DTEND:20270315T210000'),
    );
    expect((await entriesOf(file)).map(({ end }) => end)).toEqual([
      '2027-03-13T01:00',
      '2027-03-14T22:30',
      undefined,
    ]);
  });
});

describe('the window', () => {
  const window = { from: Date.parse('2027-03-13T01:00Z'), to: Date.parse('2027-03-14T01:00Z') };
  const file = calendar(
    ...['11T200000', '12T195900', '12T200000', '13T200000'].map((time) =>
      event(`UID:${time}`, `DTSTART:202703${time}`),
    ),
  );

  test('takes in its first instant but not its last, and counts the rest', async () => {
    expect(await read(file, { ...window, zone: 'America/New_York' })).toMatchObject({
      entries: [{ start: '2027-03-12T20:00', zone: undefined }],
      outsideKeys: ['11T200000', '12T195900', '13T200000'],
    });
  });

  test('with no zone known, keeps what could be inside it somewhere', async () => {
    expect(await startsOf(file, window)).toHaveLength(3);
  });
});

describe('keys', () => {
  const keysOf = async (...events) => (await entriesOf(calendar(...events))).map(({ key }) => key);

  test('a series keeps them when its time changes, and when Google splits it', async () => {
    const part = (uid, start, rule) =>
      event(`UID:${uid}@google.com`, `DTSTART:${start}`, `RRULE:FREQ=WEEKLY;${rule}`);
    expect(
      await keysOf(
        part('a', '20270305T200000', 'COUNT=1'),
        part('a_R20270312T200000', '20270312T213000', 'COUNT=2'),
      ),
    ).toEqual(await keysOf(part('a', '20270305T200000', 'COUNT=3')));
  });

  test('a WordPress event keeps its key although its UID holds its times', async () => {
    expect(await keysOf(event('UID:41-1804881600-1804892400@venue.test', 'DTSTART:20270312T200000'))).toEqual(
      ['41@venue.test'],
    );
  });

  test('with no UID they come from the day and the title, whatever its markers', async () => {
    const [plain] = await entriesOf(calendar(event('SUMMARY:Low Tide', 'DTSTART:20270312T200000')));
    expect(plain.keyIsDerived).toBe(true);
    expect(await keysOf(event('SUMMARY:CANCELLED: Low Tide', 'DTSTART:20270312T210000'))).toEqual([
      plain.key,
    ]);
  });

  test('one UID on several events keeps them all, but a revision or a copy counts once', async () => {
    const on = (day, ...lines) => event('UID:same', 'SUMMARY:Jam', `DTSTART:202703${day}T200000`, ...lines);
    expect(new Set(await keysOf(on(12), on(13), on(13), on(14))).size).toBe(3);
    expect(await startsOf(calendar(on(13, 'SEQUENCE:2'), on(12, 'SEQUENCE:1')))).toEqual([
      '2027-03-13T20:00',
    ]);
  });
});
