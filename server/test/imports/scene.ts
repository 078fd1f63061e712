import { startTestServer } from '../support/testServer';
import { signUpVenue } from './steps';

export const OTTERS = ['a', 'Otters', '2027-03-12T20:00'];
export const HERONS = ['b', 'Herons', '2027-03-13T21:00'];
export const MINK = ['c', 'Mink', '2027-03-19T20:00'];

export const NOTHING = { created: 0, updated: 0, cancelled: 0 };

/** A venue in Nashville on Monday 1 March 2027. */
export async function startVenue(env = {}) {
  const server = await startTestServer({ startAt: '2027-03-01T18:00:00Z', env });
  return { server, venue: await signUpVenue(server) };
}
