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

/** Scrolls as a reader does, until the card is in the middle of the screen. */
export async function scrollDownTo(page, title) {
  const card = cardOf(page, title);
  await page.getByTestId('show-card').first().waitFor();
  await page.mouse.move(160, 400);
  await expect.poll(() => page.mouse.wheel(0, 400).then(() => card.count()), { intervals: [100] }).toBe(1);
  await page.mouse.wheel(0, (await topOf(card)) - 450);
  return topOf(card);
}
