import { shiftMonth } from '@contract/calendars';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickClock } from '../post/pickers';
import { launchApp, press, signUp, startServer } from '../support/app';

const MONTH = shiftMonth(new Date().toISOString().slice(0, 7), 1);

beforeEach(async () => {
  const venue = await signUp(await startServer(), 'venue');
  const show = await venue.postShow({ startsAt: `${MONTH}-08T20:00` });
  await launchApp({ as: venue, at: `/show/${show.id}` });
  await press('Manage show');
});

const phoneFetch = fetch;
afterEach(() => (globalThis.fetch = phoneFetch));

/** Leaves each write unanswered. Returns what makes it fail. */
function stallWrites() {
  let fail;
  const stalled = new Promise((_resolve, reject) => (fail = reject));
  globalThis.fetch = (url, init) => (init.method === 'GET' ? phoneFetch(url, init) : stalled);
  return () => act(async () => fail(new TypeError('Network request failed')));
}

test('picked times are not dropped unasked', async () => {
  await press('Times');
  await press('Close');
  await waitFor(() => expect(screen.queryByText('Change times')).toBeNull());

  await press('Manage show');
  await press('Times');
  await pickClock('Start time', '21:30');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Start time')).toHaveTextContent(/9:30/);
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Change times')).toBeNull());
});

test('a refused time keeps the sheet open, and its message goes once it is changed', async () => {
  await press('Times');
  await pickClock('End time (optional)', '20:00');
  fireEvent.press(screen.getAllByRole('button', { name: /^Save$/ })[0]);
  await screen.findByText('End must be later than the start');
  await pickClock('End time (optional)', '23:00');
  await waitFor(() => expect(screen.queryByText('End must be later than the start')).toBeNull());
});

test.each([
  ['Times', () => pickClock('Start time', '21:30'), /^Save$/],
  ['Move', () => press(/ 15: no shows$/), /^Move to \w+,/],
])('the %s sheet stays for the answer to a save', async (sheet, choose, name) => {
  await press(sheet);
  await choose();
  const fail = stallWrites();
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await screen.findByRole('button', { name, busy: true });
  await press('Close');
  await fail();
  expect(await screen.findByText(/^Could not reach the server/)).toBeOnTheScreen();
});
