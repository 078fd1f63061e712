import { expect } from './support/fixtures';

export const cardOf = (page, title) => page.getByTestId('show-card').filter({ hasText: title });

export const bannerOf = (page) => page.getByRole('button', { name: /new shows?$/ });

/** Where a card is on the screen, once the list has stopped moving. */
export async function topOf(card) {
  let [before, top] = [NaN, NaN];
  await expect
    .poll(
      async () => {
        [before, top] = [top, (await card.boundingBox()).y];
        return top === before;
      },
      { intervals: [200] },
    )
    .toBe(true);
  return top;
}

const scrollBy = (page, distance) =>
  page.getByTestId('feed').evaluate(async (feed, pixels) => {
    feed.scrollTop += pixels;
    for (let frame = 0; frame < 3; frame++) await new Promise(globalThis.requestAnimationFrame);
  }, distance);

/** Scrolls a little at a time, as a reader does, until the card is in the middle of the screen. */
export async function scrollDownTo(page, title) {
  const card = cardOf(page, title);
  const isOnScreen = () => card.evaluateAll(([element]) => element?.getBoundingClientRect().top < 700);
  await expect.poll(() => scrollBy(page, 400).then(isOnScreen), { intervals: [50] }).toBe(true);
  await scrollBy(page, (await topOf(card)) - 450);
  return topOf(card);
}
