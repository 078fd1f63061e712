import { describe, expect, test } from 'vitest';
import { entriesOf, read, sheet, workbook } from './support';

const fieldsOf = async (file, options = {}) => (await read(file, options)).columns.map(({ field }) => field);

describe('a sheet as people keep it reads like a clean one', () => {
  const clean = ['Date,Time,Event', '2027-03-12,20:00,Low Tide', '2027-03-13,21:30,Moth'];
  const separatedBy = (mark) => sheet(...clean).replaceAll(',', mark);

  test.each([
    ['semicolons', separatedBy(';')],
    ['tabs', separatedBy('\t')],
    ['bars', separatedBy(' | ')],
    ['a byte-order mark and CRLF', `\ufeff${clean.join('\r\n')}`],
    [
      'a title, blank rows and a footnote',
      sheet(
        'Spring, at the Shed',
        'Updated,2027-01-05',
        ',,',
        clean[0],
        '',
        clean[1],
        ',,',
        clean[2],
        'Subject to change',
      ),
    ],
    ['a repeated header and a total', sheet(clean[0], clean[1], clean[0], clean[2], 'Total,,2')],
    ['other wording', sheet('SHOW_DATE,startTime,"What’s on"', ...clean.slice(1))],
    ['another language', sheet('Fecha,Hora,Título', ...clean.slice(1))],
    ['no header', sheet(...clean.slice(1))],
    ['commas in its dates', sheet('Date;Time;Event', 'Fri, Mar 12;8;Low Tide', 'Sat, Mar 13;9:30;Moth')],
    [
      'commas in its dates, and no quotes',
      sheet(clean[0], 'Fri, Mar 12,8,Low Tide', 'March 13, 2027,9:30,Moth'),
    ],
    [
      'spaces before its quotes',
      sheet('Date, Time, Event', '2027-03-12, 8pm, "Low Tide"', '"Mar 13, 2027" , 9:30, Moth'),
    ],
    ['dashes, as in a message', sheet('Fri, March 12 - 8pm - Low Tide', 'Sat, March 13 - 9:30pm - Moth')],
  ])('with %s', async (_, file) => {
    expect(await entriesOf(file)).toEqual(await entriesOf(sheet(...clean)));
  });
});

describe('columns', () => {
  test('quotes inside a pasted cell stay, and so do a quoted cell’s line breaks', async () => {
    const file = sheet(
      'Date\tEvent\tInfo',
      '2027-03-12\t"Big" Low Tide\t"One\n""Two"""',
      '2027-03-13\t7" Night',
    );
    expect(await entriesOf(file)).toMatchObject([
      { title: '"Big" Low Tide', description: 'One\n"Two"' },
      { title: '7" Night' },
    ]);
  });

  test('dates and times are found by content, and the rest is the user’s to map', async () => {
    const file = sheet('Päivä,Kello,Esiintyjä', '2027-03-12,19:00,Low Tide');
    expect((await read(file)).columns[2]).toEqual({
      name: 'Esiintyjä',
      field: 'ignore',
      samples: ['Low Tide'],
    });
    expect(await entriesOf(file, { mapping: { ESIINTYJÄ: 'title', Elsewhere: 'venue' } })).toMatchObject([
      { start: '2027-03-12T19:00', title: 'Low Tide' },
    ]);
  });

  test('the user’s choice beats a header', async () => {
    const file = sheet('Date,Title,Other', '2027-03-12,a,b');
    expect(await fieldsOf(file, { mapping: { Other: 'title' } })).toEqual(['date', 'ignore', 'title']);
  });

  test('what is under a header decides between its meanings', async () => {
    const header = 'Day,Start,Show,Door,Tickets';
    expect(await fieldsOf(sheet(header, 'Fri,2027-03-12,8pm,7pm,$10'))).toEqual([
      'weekday',
      'date',
      'time',
      'doors',
      'price',
    ]);
    expect(await fieldsOf(sheet(header, 'Mar 12,8pm,Low Tide,$12,https://t.test'))).toEqual([
      'date',
      'time',
      'title',
      'price',
      'ticketUrl',
    ]);
  });

  test('a band named by a number is no time, and a yes is no price', async () => {
    const file = sheet('Date,Band,Cover band?,Time', '2027-03-12,404,Yes,8ish');
    expect(await entriesOf(file)).toMatchObject([
      { title: '404', start: '2027-03-12T20:00', timeTba: false, price: undefined },
    ]);
  });

  test('a booker’s own columns reach no show', async () => {
    const file = sheet(
      'Date booked,Date,Load in,Band,Band contact,Band fee,Notes',
      '2027-01-02,2027-03-12,4pm,Low Tide,555 0100,$400,Private parking; pay cash',
    );
    const [entry] = await entriesOf(file);
    expect(entry).toMatchObject({ start: '2027-03-12T20:00', timeTba: true, withheld: undefined });
    expect(JSON.stringify(entry)).not.toMatch(/555|400|cash/);
  });

  test('the bill, the prices and the age limit', async () => {
    const file = sheet(
      'Date;Headliner;Support;Adv;Door;Ages;Link',
      '2027-03-12;Salt, Sand & Sea;Moth, AB/CD + TBA;$10;$12;21+;tickets.test/1',
      '2027-03-13;Moth;;0;;All ages;',
    );
    expect(await entriesOf(file)).toMatchObject([
      {
        title: 'Salt, Sand & Sea',
        lineup: ['Salt, Sand & Sea', 'Moth', 'AB/CD'],
        price: '$10 adv / $12 door',
        minAge: 21,
        ticketUrl: 'https://tickets.test/1',
      },
      { price: 'Free', minAge: 0 },
    ]);
  });

  test.each([
    [
      'Venue,Address,City,State',
      'The Shed,N/A,Raleigh, NC',
      { venue: 'The Shed', address: undefined, town: 'Raleigh', region: 'NC' },
    ],
    [
      'Venue,Location',
      'The Shed,"Athens, Georgia"',
      { venue: 'The Shed', town: 'Athens', region: 'Georgia' },
    ],
    [
      'Venue,Address',
      'The Shed,"12 Oak St, Cary, NC 27511"',
      { address: '12 Oak St', town: 'Cary', region: 'NC' },
    ],
    [
      'Where,Map',
      'The Shed,"https://maps.test/@41.5,2.0,17z/!3d41.56!4d2.01"',
      { venue: 'The Shed', lat: 41.56, lng: 2.01 },
    ],
  ])('a place in %s', async (header, cells, place) => {
    expect(await entriesOf(sheet(`Date,${header}`, `2027-03-12,${cells}`))).toMatchObject([
      { title: undefined, place },
    ]);
  });

  test('Bandsintown’s upload layout', async () => {
    const file = sheet(
      'Artist Name,Venue*,City*,Timezone*,Start Date* (yyyy-mm-dd),Start Time* (HH:MM),End Date,End Time,Streaming Link,Ticket Link,On-Sale Date,Lineup,Event Name,Schedule Date,Do Not Announce',
      'Low Tide,The Shed,Reno,America/Los_Angeles,2027-03-12,20:00,2027-03-14,22:00,https://s.test,https://t.test,2027-01-20,Moth,Thaw Fest,2027-01-01,N',
      'Low Tide,The Shed,Reno,PST,2027-04-02,20:00,,,,,,,,2027-02-01,',
      'Low Tide,The Shed,Reno,,2027-04-03,20:00,,,,,,,,,Y',
    );
    expect(await entriesOf(file)).toMatchObject([
      {
        title: 'Thaw Fest',
        lineup: ['Low Tide', 'Moth'],
        end: '2027-03-14T22:00',
        ticketUrl: 'https://t.test',
        withheld: undefined,
      },
      { title: 'Low Tide', zone: 'America/Los_Angeles', withheld: { kind: 'unannounced' } },
      { withheld: { kind: 'unannounced' } },
    ]);
  });

  test('a workbook’s tabs that are laid out alike are all read', async () => {
    const tab = (date, band) => [
      ['Date', 'Time', 'Band'],
      [date, '8pm', band],
    ];
    const file = workbook({
      Costs: [
        ['Date', 'Amount'],
        ['2027-03-01', '90'],
      ],
      March: tab('Mar 12', 'Low Tide'),
      April: tab('Apr 2', 'Moth'),
      Holds: tab('May 1', 'Fern'),
    });
    expect((await entriesOf(file)).map(({ title, withheld }) => [title, withheld?.kind])).toEqual([
      ['Low Tide', undefined],
      ['Moth', undefined],
      ['Fern', 'tentative'],
    ]);
  });
});

describe('a row’s state', () => {
  test.each([
    ['Status', 'Confirmed', { withheld: undefined, cancelled: false }],
    ['Status', 'canceled by band', { cancelled: true }],
    ['Status', '1st hold', { withheld: { kind: 'tentative' } }],
    ['Confirmed?', 'no', { withheld: { kind: 'tentative' } }],
    ['Sold out', 'TRUE', { soldOut: true }],
    ['Sold out', 'FALSE', { soldOut: false }],
    ['Price', 'SOLD OUT', { soldOut: true, price: undefined }],
    ['Announced', 'N', { withheld: { kind: 'unannounced' } }],
    ['Announce date', 'Feb 1', { withheld: { kind: 'unannounced' } }],
    ['Notes', 'Don’t announce until Monday', { withheld: { kind: 'unannounced' } }],
    ['Private', 'x', { withheld: { kind: 'private' } }],
    ['Type', 'Private hire', { withheld: { kind: 'private' } }],
    ['Venue', 'Private Event', { withheld: { kind: 'private' } }],
  ])('%s: %s', async (header, cell, state) => {
    expect(await entriesOf(sheet(`Date,Band,${header}`, `2027-03-12,Low Tide,${cell}`))).toMatchObject([
      state,
    ]);
  });

  test('a blank among ticks means no', async () => {
    const entries = await entriesOf(
      sheet('Date,Band,Announced', '2027-03-12,Low Tide,x', '2027-03-13,Moth,'),
    );
    expect(entries.map(({ withheld }) => withheld?.kind)).toEqual([undefined, 'unannounced']);
  });
});

describe('keys', () => {
  const keysOf = async (...rows) => (await entriesOf(sheet(...rows))).map(({ key }) => key);

  test('outlive sorting, another date spelling and a new time, and tell two sets apart', async () => {
    const [a, b, late] = await keysOf(
      'Date,Time,Band',
      '2027-03-12,8,Low Tide',
      '2027-03-13,7,Moth',
      '2027-03-13,10,Moth',
    );
    expect(await keysOf('Band,Date,Time', 'MOTH,13 Mar 2027,9', 'Low Tide,12 Mar 2027,9')).toEqual([b, a]);
    expect(late).not.toBe(b);
  });

  test('come from an ID column, unless it only counts the rows', async () => {
    expect(await keysOf('ID,Date,Band', 'ev-7,2027-03-12,Low Tide')).toEqual(['id:ev-7']);
    expect(await keysOf('ID,Date,Band', '1,2027-03-12,Low Tide')).toEqual(['2027-03-12|low tide']);
  });
});
