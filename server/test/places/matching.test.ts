import { expect, test } from 'vitest';
import { splitLocation } from '../../src/imports/readers/location';
import { placeMatcher } from '../../src/places/matchPlace';
import { NASHVILLE } from '../support/apiClient';
import { ATHENS, ATHENS_ADDRESSES, startWithBand } from './steps';

async function startMatching() {
  const started = await startWithBand();
  const match = (row, near?) =>
    placeMatcher(
      started.server.context,
      started.band.id,
      near,
    )(typeof row === 'string' ? splitLocation(row) : row);
  return { ...started, match };
}

test('a row that names its town gets that town, marked approximate', async () => {
  const { match } = await startMatching();
  const rows = [
    [{ venue: 'The Pub', town: 'Knoxville', region: 'TN' }, 'Knoxville, Tennessee, US'],
    [{ town: 'Portland', region: 'ME', country: 'United States' }, 'Portland, Maine, US'],
    [{ town: 'Portland', timeZone: 'America/Los_Angeles' }, 'Portland, Oregon, US'],
    [{ town: 'London', region: 'ON', country: 'CA' }, 'London, Ontario, CA'],
    [{ town: 'Margate', region: 'Kent', country: 'UK' }, 'Margate, England, GB'],
    [{ town: 'Hackney', region: 'London' }, 'Hackney, England, GB'],
    [{ town: 'Soho', region: 'London', country: 'UK' }, 'London, England, GB'],
    [{ town: 'Frankfurt', country: 'Germany' }, 'Frankfurt am Main, Hesse, DE'],
    [{ town: 'New York', region: 'NY' }, 'New York City, New York, US'],
    [{ town: 'Berlin' }, 'Berlin, DE'],
    [{ address: '6 Tryon Road', town: 'Cary', region: ' NC' }, '6 Tryon Road, Cary, North Carolina, US'],
    ['The Cave, 45 W Elm St, Chapel Hill, NC 27516', '45 W Elm St, Chapel Hill, North Carolina, US'],
    ['31 Elm RD STE 201 Durham, NC 27707', '31 Elm RD STE 201, Durham, North Carolina, US'],
    ['Big Room - Bangalore', 'Bengaluru, Karnataka, IN'],
    ['Knoxville TN', 'Knoxville, Tennessee, US'],
  ];
  for (const [row, address] of rows)
    expect(await match(row), JSON.stringify(row)).toMatchObject({ address, approximate: true });
});

test('a town that is unknown or could be any of several gives no place', async () => {
  const { match } = await startMatching();
  const rows = [
    { town: 'Springfield' },
    { town: 'Springfield', country: 'US' },
    { town: 'Knox' },
    { town: 'Nicasio' },
    { town: 'Knoxville', region: 'OR' },
    { address: '5 Rue de Paris', town: 'Nowhereville' },
    'The Ranch, 1 Old Rd, Nicasio, CA, 94946, United States',
    'The Barn, Tinyhamlet, Washington',
    'The Barn, Tinyhamlet, Kent',
    'Cafe Berlin',
    'The Oxford',
    'Leeds - The Charlotte',
    'Online',
  ];
  for (const row of rows) expect(await match(row), JSON.stringify(row)).toBeUndefined();
});

test('the poster’s own region settles a namesake', async () => {
  const { match } = await startMatching();
  expect((await match({ town: 'Franklin' }, NASHVILLE)).town).toBe('Franklin, Tennessee, US');
  const london = { lat: 51.5, lng: -0.12 };
  expect((await match({ town: 'Amsterdam' }, london)).timeZone).toBe('Europe/Amsterdam');
  expect(await match('The Barn, Surrey', london)).toBeUndefined();
});

test('a known venue or house is exact, but only in its own town and under its whole name', async () => {
  const { match, importText } = await startMatching();
  await importText(ATHENS_ADDRESSES);
  await importText(
    'name,address,lat,lon\nThe Loft,9 Vine Row,33.957,-83.375\nRed Lion,,33.95,-83.37\nRed Lion,,33.97,-83.39',
  );
  const inAthens = (row) => match({ town: 'Athens', region: 'GA', ...row });

  expect(await inAthens({ venue: 'LOFT' })).toMatchObject({ lat: 33.957, approximate: false });
  expect(await match({ venue: 'The Loft' }, ATHENS)).toMatchObject({ lat: 33.957 });
  expect(await inAthens({ address: '285 West Kudzu Street' })).toMatchObject({
    lat: 33.9583,
    approximate: false,
  });
  const unsure = [
    { venue: 'Lof' },
    { venue: 'Red Lion' },
    { venue: 'The Loft', address: '1 Other St' },
    { address: '287 W Kudzu St' },
    { venue: 'The Loft', town: 'Winterville' },
  ];
  for (const row of unsure) expect((await inAthens(row)).approximate, JSON.stringify(row)).toBe(true);
});

test('coordinates are kept, and give the zone', async () => {
  const { band, match } = await startMatching();
  const { placeId } = await match({ address: '1 Old Rd', town: 'Nicasio', lat: 38.0616, lng: -122.6986 });
  expect(await band.postShow({ placeId })).toMatchObject({
    lat: 38.0616,
    lng: -122.6986,
    approximate: false,
    timeZone: 'America/Los_Angeles',
  });
});
