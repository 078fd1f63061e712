import ical from 'node-ical';
import { importing } from '../imports/steps';
import { NASHVILLE, bodyOf, clientOf, signUp } from '../support/apiClient';

export const STREET = '12 Cellar Lane';

/** A venue with an address, and a way to post there. */
export async function openVenue(server, { addressIsPublic = true, displayName = 'The Cellar' } = {}) {
  const account = await signUp(server, 'venue', { displayName });
  const { placeId } = await account.pinPlace(NASHVILLE, STREET);
  bodyOf(await account.patch('/me', { placeId, addressIsPublic }));
  return { ...importing(account), book: (fields = {}) => account.postShow({ placeId, ...fields }) };
}

export const visit = (server, path, headers = {}) => clientOf(server).call('GET', path, { headers });

/** Read by a parser that the server does not use. */
export const eventsIn = (text) =>
  Object.values(ical.sync.parseICS(text)).filter(({ type }) => type === 'VEVENT');
