import { expect, test } from 'vitest';
import { splitLocation } from '../../src/imports/readers/location';

test.each([
  ['Hauptstraße 12, 10115 Berlin, Germany', undefined, 'Hauptstraße 12', 'Berlin'],
  ['Am Markt 3, 28195 Bremen, Germany', undefined, 'Am Markt 3', 'Bremen'],
  ['Via Roma 5, Milano', undefined, 'Via Roma 5', 'Milano'],
  ['Calle Mayor, 5, 28013 Madrid, Spain', undefined, 'Calle Mayor 5', 'Madrid'],
  ['Lindenweg 7', undefined, 'Lindenweg 7', undefined],
  ['412 Elm St, Apt 4, Nashville, TN 37203, USA', undefined, '412 Elm St', 'Nashville'],
  ['412 Elm St\n412 Elm St, Nashville, TN', undefined, '412 Elm St', 'Nashville'],
  ['1234 Broadway, Nashville, TN 37203', undefined, '1234 Broadway', 'Nashville'],
  ['The Shed, 1234 Broadway, Nashville, TN', 'The Shed', '1234 Broadway', 'Nashville'],
  ['The Porch (412 Elm St), Nashville, TN', 'The Porch', '412 Elm St', 'Nashville'],
  ['The Shed (upstairs), 1 Oak St, Suite 1200, Unity, ME', 'The Shed (upstairs)', '1 Oak St', 'Unity'],
  ['The Porch – 412 Elm St, Nashville, TN', 'The Porch', '412 Elm St', 'Nashville'],
  ['The Porch (412 Elm St, Leeds)', 'The Porch', '412 Elm St', 'Leeds'],
  ['The Shed (130-134 Kirkgate, York, England)', 'The Shed', '130-134 Kirkgate', 'York'],
  ['Studio 54, Berlin', 'Studio 54', undefined, 'Berlin'],
])('the street of %j is never its venue’s name', (location, venue, address, town) => {
  const place = splitLocation(location);
  expect([place.venue, place.address, place.town]).toEqual([venue, address, town]);
});
