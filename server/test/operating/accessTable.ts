import { hoursFromNow } from '../support/apiClient';

const NEAR = 'lat=36.1&lng=-86.7';
const open = (status) => [status, status, status, status, status];
const signedIn = (status) => [401, status, status, status, status];
const posters = (status) => [401, 403, status, status, 403];
const ownerOnly = (status, others) => [401, others, others, status, others];
const moderators = (status) => [401, 403, 403, 403, status];

export const ROLES = ['nobody', 'fan', 'other', 'owner', 'moderator'];

/**
 * Every route, with the status that each of ROLES gets. The owner is a venue and the other poster a band. `{name}`
 * is a thing in the test's scene, and belongs to the owner. A third item is the body, or makes it from the caller.
 */
// prettier-ignore
export const ACCESS = [
  ['GET /', open(200)],
  ['GET /favicon.ico', open(200)],
  ['GET /theme.js', open(200)],
  ['GET /_expo/*', open(404)],
  ['GET /assets/*', open(404)],
  ['OPTIONS *', open(204)],
  ['GET /openapi.json', open(200)],
  ['GET /health', open(200)],
  ['GET /media/{flyer}', open(200)],
  ['GET /s/{show}', open(200)],
  ['GET /s/{show}/event.ics', open(200)],
  ['GET /v/{owner}', open(200)],
  ['GET /v/{owner}/embed', open(200)],
  ['GET /v/{owner}/calendar.ics', open(200)],

  ['POST /auth/signup', open(201), () => ({ email: `${crypto.randomUUID()}@example.com`, password: 'long enough', displayName: 'New', accountType: 'fan' })],
  ['POST /auth/login', open(401), { email: 'nobody@example.com', password: 'not a password' }],
  ['POST /auth/google', open(401), { idToken: 'not a token' }],
  ['GET /me', signedIn(200)],
  ['PATCH /me', signedIn(200), { bio: 'Hello', isModerator: true }],
  ['PUT /me/password', signedIn(204), { currentPassword: 'correct horse', newPassword: 'another horse' }],
  ['GET /me/notices', signedIn(200)],
  ['POST /me/notices/seen', signedIn(204), { ids: ['1'] }],
  ['GET /me/reminders', signedIn(200)],
  ['GET /me/follows', signedIn(200)],
  ['GET /me/requests', signedIn(200)],

  ['GET /places?q=nashv', signedIn(200)],
  [`GET /places/town?${NEAR}`, signedIn(200)],
  ['GET /places/towns?south=36&north=37&west=-87&east=-86', signedIn(200)],
  ['POST /places', signedIn(201), { label: '3 Back Lane', lat: 36.1, lng: -86.7 }],
  ['POST /media', signedIn(422)],
  ['POST /media/lettered', signedIn(201), { title: 'Lettered' }],

  [`GET /shows?${NEAR}`, signedIn(200)],
  [`GET /shows/count?${NEAR}`, signedIn(200)],
  [`GET /shows/pins?${NEAR}`, signedIn(200)],
  [`GET /shows/widening?${NEAR}`, signedIn(200)],
  ['GET /shows/stream?km=0', signedIn(422)],
  ['GET /shows/{show}', signedIn(200)],
  ['GET /shows/{hiddenShow}', [401, 404, 404, 200, 200]],
  ['GET /shows/{show}/attendees', signedIn(200)],
  ['GET /shows/{hiddenShow}/attendees', [401, 404, 404, 200, 200]],
  ['PUT /shows/{show}/rsvp', signedIn(200)],
  ['DELETE /shows/{show}/rsvp', signedIn(200)],
  ['PUT /shows/{show}/save', signedIn(200)],
  ['DELETE /shows/{show}/save', signedIn(200)],
  ['PUT /follows/{guest}', signedIn(200)],
  ['DELETE /follows/{guest}', signedIn(200)],
  ['GET /users?q=venue', signedIn(200)],
  ['GET /users/{owner}', signedIn(200)],
  ['GET /users/{owner}/shows', signedIn(200)],
  ['GET /users/{owner}/calendar', signedIn(200)],

  ['POST /shows', posters(201), (caller) => caller.showFields?.()],
  [`GET /shows/clashes?placeId={town}&startsAt=${hoursFromNow(24)}`, signedIn(200)],
  ['PATCH /shows/{show}', ownerOnly(200, 403), { title: 'Edited' }],
  ['GET /shows/{show}/series', signedIn(200)],
  ['POST /shows/{show}/move', ownerOnly(200, 403), { night: hoursFromNow(200).slice(0, 10) }],
  ['POST /shows/{show}/lineup-requests', [401, 403, 204, 403, 403]],
  ['PUT /shows/{show}/lineup-requests/{other}', ownerOnly(200, 403)],
  ['DELETE /shows/{show}/lineup-requests/{guest}', ownerOnly(200, 403)],
  ['DELETE /shows/{show}/tag', [401, 403, 200, 403, 403]],
  ['PUT /me/calendar/{guestShow}', ownerOnly(200, 403)],
  ['DELETE /me/calendar/{guestShow}', ownerOnly(200, 403)],
  ['POST /shows/{show}/cancel', ownerOnly(200, 403)],
  ['DELETE /shows/{show}', ownerOnly(204, 403)],

  ['POST /imports', posters(422)],
  ['POST /imports/pasted', posters(201), { text: 'Date,Title\n2099-01-31,Pasted' }],
  ['GET /imports', signedIn(200)],
  ['GET /imports/{preview}', ownerOnly(200, 404)],
  ['PATCH /imports/{preview}', ownerOnly(200, 404), { startTime: '19:00' }],
  ['GET /imports/{preview}/progress', ownerOnly(200, 404)],
  ['POST /imports/{preview}/apply', ownerOnly(200, 404)],
  ['POST /imports/{preview}/undo', ownerOnly(200, 404)],
  ['GET /me/linked-calendar', signedIn(200)],
  ['PUT /me/linked-calendar', signedIn(422), { url: 'not an address' }],
  ['PATCH /me/linked-calendar', signedIn(404), { publishesNew: true }],
  ['POST /me/linked-calendar/check', signedIn(404)],
  ['POST /me/linked-calendar/publish', signedIn(404)],
  ['POST /me/linked-calendar/preview', signedIn(404)],
  ['DELETE /me/linked-calendar', signedIn(200)],

  ['POST /reports', signedIn(201), (_caller, scene) => ({ targetType: 'user', targetId: scene.guest, reason: 'spam' })],
  ['GET /reports?status=open', moderators(200)],
  ['POST /reports/{showReport}/dismiss', moderators(200)],
  ['POST /reports/{userReport}/hide', moderators(200)],

  ['DELETE /me/session', signedIn(204)],
  ['DELETE /me', signedIn(200)],
];
