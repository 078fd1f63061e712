import { expect, test } from 'vitest';
import { runCommand } from '../support/serverProcess';
import { ATHENS_ADDRESSES, startWithBand } from './steps';

const feature = (properties, type, coordinates) =>
  JSON.stringify({ type: 'Feature', properties, geometry: { type, coordinates } });
// prettier-ignore
const BLOCK = [[-83.381, 33.958], [-83.379, 33.958], [-83.379, 33.9586], [-83.381, 33.958]];
const OSM_FEATURES = [
  feature({ 'addr:housenumber': '285', 'addr:street': 'Kudzu Street', name: 'Café Élan' }, 'MultiPolygon', [
    [BLOCK],
  ]),
  feature(
    { 'addr:housenumber': '285', 'addr:street': 'Kudzu Street', name: 'Café Élan' },
    'LineString',
    BLOCK,
  ),
  feature({ highway: 'residential', name: 'Wisteria Lane' }, 'LineString', BLOCK.slice(0, 3)),
  feature({ railway: 'rail', name: 'Firefly Line' }, 'LineString', BLOCK.slice(0, 3)),
  feature({ highway: 'crossing' }, 'Point', BLOCK[0]),
];

test('the command imports under a running server, says what it skipped, and adds nothing twice', async () => {
  const { server, band, suggest, saveFile } = await startWithBand();
  const file = await saveFile(
    `${ATHENS_ADDRESSES}-83.37,33.96,7,,,,\n,,9,ELM ST,,,\n2530000,1440000,11,ELM ST,,,\n`,
  );
  const first = await runCommand(['places', 'import', file], server.env);
  expect(first.stdout.trim().split('\n')).toEqual([
    'Rows read: 7',
    'New venues: 0',
    'New streets: 2',
    'New addresses: 3',
    'Rows skipped: 3',
    '  1 with no street or name (the first is row 5)',
    '  1 with no coordinates (the first is row 6)',
    '  1 with coordinates that are not latitude and longitude (the first is row 7)',
  ]);
  expect((await runCommand(['places', 'import', file], server.env)).stdout).toContain(
    'New streets: 0\nNew addresses: 0',
  );

  const found = await suggest('285 West Kudzu Street, Athens GA');
  expect(found).toHaveLength(1);
  expect(await band.postShow({ placeId: found[0].placeId })).toMatchObject({
    address: '285 W Kudzu St, Athens, Georgia, US',
    lat: 33.9583,
    lng: -83.3801,
    approximate: false,
  });
});

test('an address is found at each keystroke, and however it is spelled', async () => {
  const { suggest, importText } = await startWithBand();
  await importText(ATHENS_ADDRESSES);
  const whole = '285 West Kudzu Street, Athens, Georgia';
  const keystrokes = Array.from({ length: whole.length - 4 }, (_, length) => whole.slice(0, length + 5));
  for (const text of [
    ...keystrokes,
    '285 kudzu',
    'w. kudzu st. 285',
    'The Loft, 285 W Kudzu St #2, Athens, GA 30601',
  ]) {
    expect(
      (await suggest(text)).map(({ label }) => label),
      text,
    ).toContain('285 W Kudzu St, Athens, Georgia, US');
  }
  expect((await suggest('20-14 fifth ave'))[0].label).toBe('20-14 5th Avenue, Athens, Georgia, US');
});

test('a register that keeps a street in parts, and its numbers as decimals', async () => {
  const { suggest, importText } = await startWithBand();
  await importText('X,Y,Street Number,PRE_DIR,STREET_NAME,STREET_TYPE\n-83.3801,33.9583,285.0,NW,KUDZU,ST');
  expect((await suggest('285 kudzu'))[0].label).toBe('285 NW Kudzu St, Athens, Georgia, US');
});

test('another number or another town is never given a known house’s position', async () => {
  const { suggest, importText } = await startWithBand();
  await importText(ATHENS_ADDRESSES);
  for (const text of ['28 W Kudzu St, Athens GA', '285 W Kudzu St, Macon GA']) {
    expect(
      (await suggest(text)).map(({ kind }) => kind),
      text,
    ).toEqual(['typed']);
  }
});

test('of very many streets with one name, that in the named or the nearest town is found', async () => {
  const { suggest, importText } = await startWithBand();
  const elsewhere = Array.from(
    { length: 300 },
    (_, index) => `${38 + (index % 15) / 3},${-100 + Math.floor(index / 15)},5,Main Street`,
  );
  await importText(['lat,lon,number,street', ...elsewhere, '33.959,-83.377,5,Main Street'].join('\n'));
  expect((await suggest('5 main st athens ga'))[0].lat).toBe(33.959);
  expect((await suggest('5 main', { lat: 34.1, lng: -83.6 }))[0].lat).toBe(33.959);
});

test.each([
  [
    'a byte-order mark',
    '\ufeffvenue_name,venue_address,lat,lon\nThe Loft,"Level 2, 9 Vine Row, Athens, 30601",33.9583,-83.3801',
  ],
  [
    'a title, semicolons and decimal commas',
    'Venues, 2026\r\n\r\n Name ;ADDRESS;Latitude;Longitude\r\n;;;\r\nThe Loft;Level 2, 9 Vine Row;33,9583;-83,3801\r\n',
  ],
  [
    'tabs and a point',
    'Venue Name\tStreet address\tLocation\nThe Loft\tLevel 2, 9 Vine Row\tPOINT (-83.3801 33.9583)',
  ],
  [
    'one cell of coordinates',
    'name,address,geolocation\nThe Loft,"Level 2, 9 Vine Row","(33.9583, -83.3801)"',
  ],
  ['full-width digits', 'name,address,lat,lon\nThe Loft,"Level 2, 9 Vine Row",３３.９５８３,−８３.３８０１'],
])('a city’s list of venues with %s', async (_layout, text) => {
  const { suggest, importText } = await startWithBand();
  await importText(text);
  for (const typed of ['the loft', '9 vine row']) {
    expect((await suggest(typed))[0]).toMatchObject({
      name: 'The Loft',
      address: 'Level 2, 9 Vine Row, Athens, Georgia, US',
      lat: 33.9583,
      lng: -83.3801,
    });
  }
});

test.each([
  ['a collection', `{"type":"FeatureCollection","features":[${OSM_FEATURES.join(',\n')}]}\n`],
  ['one feature a line', OSM_FEATURES.join('\n')],
  ['a sequence', OSM_FEATURES.map((line) => `\u001e${line}\n`).join('')],
])('OpenStreetMap data as %s', async (_form, text) => {
  const { suggest, importText } = await startWithBand();
  const { added, skipped } = await importText(text);
  expect(added).toEqual({ venues: 1, streets: 2, addresses: 1 });
  expect([...skipped.keys()]).toEqual(['a name that is no venue or street', 'no street or name']);
  expect((await suggest('cafe elan'))[0]).toMatchObject({
    address: '285 Kudzu Street, Athens, Georgia, US',
    lat: 33.9583,
    lng: -83.38,
  });
  expect((await suggest('wisteria ln athens ga'))[0]).toMatchObject({ kind: 'street', approximate: true });
});

test('a file that cannot be used fails with its cause', async () => {
  const { server, saveFile } = await startWithBand();
  const causes = [
    ['/no/such/file.csv', 'Cannot read the file'],
    [await saveFile('date,band\n2027-01-01,Moth'), 'columns for latitude, longitude'],
    [await saveFile(`{"features":[${OSM_FEATURES[0]},{"type":`), 'cut off'],
    [await saveFile('x,y,name\n530000,180000,The Loft'), 'holds no place'],
    [await saveFile('', 'osm.pbf'), 'osmium export'],
  ];
  for (const [file, cause] of causes) {
    expect(await runCommand(['places', 'import', file], server.env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(cause),
    });
  }
});
