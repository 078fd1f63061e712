import { expect, test } from 'vitest';
import { createUser } from '../../src/accounts/users';
import { follow } from '../../src/social/follows';
import { reportFromStrangers, signUpModerator } from '../moderation/steps';
import { bodyOf, signUp } from '../support/apiClient';
import { openStream } from '../support/streamReader';
import { startTestServer } from '../support/testServer';

const noticesOf = async (fan) => (await fan.get('/me/notices')).body.notices;
const messagesOf = async (fan) => (await noticesOf(fan)).map(({ message }) => message);
const seeAll = async (fan) =>
  fan.post('/me/notices/seen', { ids: (await noticesOf(fan)).map(({ id }) => id) });

test('a follower hears only of posts made while following, and keeps those already seen', async () => {
  const server = await startTestServer();
  const [fan, stranger, band] = await Promise.all(['fan', 'fan', 'band'].map((type) => signUp(server, type)));
  await stranger.put(`/follows/${band.id}`);
  await band.postShow({ title: 'Before' });
  await stranger.delete(`/follows/${band.id}`);
  await fan.put(`/follows/${band.id}`);
  await band.postShow({ title: 'During' });

  const notices = await noticesOf(fan);
  expect(notices).toMatchObject([{ showTitle: 'During', seen: false }]);
  await stranger.post('/me/notices/seen', { ids: [notices[0].id] });
  expect(await noticesOf(stranger)).toEqual([]);

  await Promise.all([seeAll(fan), seeAll(fan)]);
  const replay = await openStream(server, fan, { lastEventId: 0 });
  expect((await replay.next('notice')).data).toMatchObject({ showTitle: 'During', seen: true });

  await fan.delete(`/follows/${band.id}`);
  await band.postShow({ title: 'After' });
  expect(await noticesOf(fan)).toMatchObject([{ showTitle: 'During', seen: true }]);
});

test('a follower of both the band and its venue hears once, also after unfollowing the band', async () => {
  const server = await startTestServer();
  const [fan, regular, band, venue] = await Promise.all(
    ['fan', 'fan', 'band', 'venue'].map((type) => signUp(server, type)),
  );
  await Promise.all([
    fan.put(`/follows/${band.id}`),
    fan.put(`/follows/${venue.id}`),
    regular.put(`/follows/${venue.id}`),
  ]);
  await venue.put(`/me/calendar/${(await band.postShow({ title: 'Shared', venueId: venue.id })).id}`);

  expect(await messagesOf(regular)).toEqual(['A venue posted a new show: Shared']);
  expect(await messagesOf(fan)).toEqual(['A band posted a new show: Shared']);
  await seeAll(fan);
  await fan.delete(`/follows/${band.id}`);
  expect(await messagesOf(fan)).toEqual(['A band posted a new show: Shared']);
});

test('each of many followers is handed to the push sender once', async () => {
  const server = await startTestServer();
  const band = await signUp(server, 'band');
  const ids = [];
  await server.context.write(async (work) => {
    while (ids.length < 401) {
      const fan = await createUser(work, {
        email: `${ids.length}@example.com`,
        displayName: 'Fan',
        accountType: 'fan',
      });
      await follow(work, fan, band.id);
      ids.push(fan.id);
    }
  });
  await band.postShow();
  expect(server.pushes.flatMap(({ recipients }) => recipients.map(({ id }) => id)).sort()).toEqual(
    ids.sort(),
  );
});

test('the notices of a hidden account do not crowd out older ones', async () => {
  const server = await startTestServer();
  const [fan, band, spammer] = await Promise.all(['fan', 'band', 'band'].map((type) => signUp(server, type)));
  for (const { id } of [band, spammer]) await fan.put(`/follows/${id}`);
  await band.postShow({ title: 'Real' });
  const spam = await spammer.showFields({ title: 'Spam' });
  for (let count = 0; count < 101; count++) await spammer.postShow(spam);
  expect(await messagesOf(fan)).toEqual(Array(100).fill('A band posted a new show: Spam'));
  await seeAll(fan);

  const [report] = await reportFromStrangers(server, spammer, 1);
  bodyOf(await (await signUpModerator(server)).post(`/reports/${report.id}/hide`));
  expect(await messagesOf(fan)).toEqual(['A band posted a new show: Real']);
});
