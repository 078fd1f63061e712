import { expect, test } from 'vitest';
import { FeedIndex } from '../../src/feed/feedIndex';
import { pageOfMatches } from '../../src/feed/page';
import { searchFor } from '../../src/feed/search';
import { draftEdit, draftShow } from '../../src/shows/drafting';
import { saveShows } from '../../src/shows/save';
import { newShow } from '../../src/shows/storedShow';
import { NASHVILLE, hoursFromNow, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

async function sceneWith(count) {
  const server = await startTestServer();
  const band = await signUp(server, 'band');
  const draft = await draftShow(server.context, band.id, await band.showFields());
  const save = (writes) => server.context.write((work) => saveShows(work, writes));
  const shows = await save(Array.from({ length: count }, () => ({ after: newShow(server.now(), draft) })));
  const move = async (before, hours) => ({
    before,
    after: await draftEdit(server.context, before, { startsAt: hoursFromNow(hours) }),
  });

  async function listedBy(index) {
    const search = await searchFor(server.context, band, { ...NASHVILLE, km: 1 });
    const { cells } = await index.cellsFor(search.cells);
    return pageOfMatches(cells, search, { limit: count }).rows.map(({ id }) => id);
  }
  return { server, shows, save, move, listedBy, index: new FeedIndex(server.context) };
}

test('shows that change while their cell is being read are listed once, as they now are', async () => {
  const { shows, save, move, listedBy, index } = await sceneWith(3000);
  const [first, second, ...others] = shows;
  const last = others.pop();
  const writes = [await move(first, 48), { before: second }, await move(last, 1)];

  let isLoaded = false;
  const loading = listedBy(index).then(() => (isLoaded = true));
  await index.catchUp();
  await save(writes);
  while (!isLoaded) await index.catchUp();
  await loading;

  expect(await listedBy(index)).toEqual([last, ...others, first].map(({ id }) => id));
});

test('an index that the pruned log has left behind starts afresh', async () => {
  const { server, shows, save, move, listedBy, index } = await sceneWith(2);
  await listedBy(index);
  await save([await move(shows[0], 300), await move(shows[1], 200)]);

  server.setClock(hoursFromNow(100));
  await server.runJobs();

  expect(await listedBy(index)).toEqual([shows[1].id, shows[0].id]);
});

test('tidying keeps the shows that are on or still to come', async () => {
  const { server, shows, save, move, listedBy, index } = await sceneWith(3);
  await save([await move(shows[0], 1), await move(shows[1], 4)]);
  await listedBy(index);

  server.setClock(hoursFromNow(6));
  index.tidy();

  expect(await listedBy(index)).toEqual([shows[1].id, shows[2].id]);
});
