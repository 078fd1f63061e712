import { bodyOf, signUp } from '../support/apiClient';

const today = new Date();
/** For tests on the real clock. Its first day may have begun somewhere, so they use the later ones. */
export const NEXT_MONTH = new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 1))
  .toISOString()
  .slice(0, 7);

/** A calendar entry in Nashville. `start` is a wall time, or a date for an all-day entry. */
export function event(uid, title, start, ...lines) {
  const stamp = start.replace(/[-:]/g, '');
  const when = start.includes('T') ? `;TZID=America/Chicago:${stamp}00` : `;VALUE=DATE:${stamp}`;
  return [
    'BEGIN:VEVENT',
    ...(uid ? [`UID:${uid}@cellar.example`] : []),
    `SUMMARY:${title}`,
    `DTSTART${when}`,
    ...lines,
    'END:VEVENT',
  ].join('\r\n');
}

export const calendar = (...events) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events, 'END:VCALENDAR', ''].join('\r\n');

export const sheet = (...rows) => ['Date,Time,Title', ...rows].join('\n');

export const actionsOf = ({ rows }) => rows.map((row) => `${row.action} ${row.title}`);

export function importing(account) {
  const preview = async (file, options = {}) =>
    bodyOf(await account.upload('/imports', file, { name: 'gigs', ...options }));
  const apply = async ({ id }, choices = undefined) =>
    bodyOf(await account.post(`/imports/${id}/apply`, choices));
  async function shows() {
    const { shows } = bodyOf(await account.get(`/users/${account.id}/shows`, { tab: 'posted', limit: 100 }));
    return shows.sort((a, b) => a.startsAt.localeCompare(b.startsAt) || a.title.localeCompare(b.title));
  }
  return {
    ...account,
    preview,
    apply,
    shows,
    bring: async (file, options = {}) => apply(await preview(file, options)),
    listing: async () =>
      (await shows()).map(
        (show) => `${show.startsAtLocal} ${show.title}${show.status === 'active' ? '' : ` (${show.status})`}`,
      ),
  };
}

export async function signUpVenue(server, displayName = 'The Cellar') {
  const venue = await signUp(server, 'venue', { displayName });
  bodyOf(await venue.patch('/me', { placeId: (await venue.pinPlace()).placeId, addressIsPublic: true }));
  return importing(venue);
}
