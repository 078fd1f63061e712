import { screen } from '@testing-library/react-native';
import { calendar, event, NEXT_MONTH, sheet, signUpVenue } from '../../../server/test/imports/steps';
import { fill, launchApp, offerFile, press, setOnline, startServer } from '../support/app';

test('a venue picks a calendar file, corrects and ticks rows, applies it and undoes it', async () => {
  const venue = await signUpVenue(await startServer());
  const app = await launchApp({ as: venue, at: '/bring' });
  offerFile(
    'our gigs.ics',
    calendar(
      event('a', 'Oters', `${NEXT_MONTH}-12T21:00`),
      event('b', 'Herons', `${NEXT_MONTH}-13`, 'STATUS:TENTATIVE'),
      event('q', 'Pub quiz', `${NEXT_MONTH}-03T19:00`, 'RRULE:FREQ=WEEKLY;COUNT=3'),
    ),
  );
  await press('Choose a file');
  await press('Include every date of Pub quiz', 'checkbox');
  await press('Include Herons', 'checkbox');
  await screen.findByText('1 show will read Time TBA.');
  await press(/Oters/);
  await fill('Title', 'O');
  await press('Save');
  await screen.findByText('Title must be at least 3 characters');
  await fill('Title', 'Otters');
  await press('Save');
  await screen.findByRole('checkbox', { name: 'Include Otters', checked: true });
  expect(await venue.shows()).toEqual([]);

  await press('Apply: 2 new');
  await screen.findByText('Imported: 2 new');
  expect(app).toHavePathname('/calendar');
  expect(await venue.listing()).toEqual([`${NEXT_MONTH}-12T21:00 Otters`, `${NEXT_MONTH}-13T20:00 Herons`]);

  await launchApp({ at: '/bring' });
  await press('Undo our gigs.ics');
  await press('Undo import');
  await screen.findByText('2 shows deleted');
  expect(await venue.shows()).toEqual([]);
});

test('a bad address is named, and pasted rows outlast a lost connection', async () => {
  await launchApp({ as: await signUpVenue(await startServer()), at: '/bring' });
  await press(/^Link a calendar/);
  await fill('Calendar address', 'our calendar');
  await press('Preview');
  await screen.findByText('The address must start with https:// or webcal://');
  await press('Close');

  await press(/^Paste rows/);
  await fill('Rows', sheet(`${NEXT_MONTH}-12,8pm,Otters`));
  await setOnline(false);
  await press('Preview');
  await screen.findByText('Needs connection');
  await setOnline(true);
  await press('Retry');
  await screen.findByRole('button', { name: 'Apply: 1 new' });
});

test('a refused file’s message is gone on coming back from a preview of pasted rows', async () => {
  await launchApp({ as: await signUpVenue(await startServer()), at: '/bring' });
  offerFile('blank.csv', '');
  await press('Choose a file');
  await screen.findByText('The file is empty.');
  await press(/^Paste rows/);
  await fill('Rows', sheet(`${NEXT_MONTH}-12,8pm,Otters`));
  await press('Preview');
  await screen.findByRole('button', { name: 'Apply: 1 new' });

  await press('Back');
  await screen.findByRole('button', { name: 'Choose a file' });
  expect(screen.queryByText('The file is empty.')).toBeNull();
});
