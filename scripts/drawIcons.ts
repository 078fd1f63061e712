// Draws the app's icons into mobile/assets: `npx tsx scripts/drawIcons.ts`.
import sharp from 'sharp';
import { PALETTES } from '@contract/palette';

const { accent, ink, page } = PALETTES.dark;

const PIN = 'M0 50C-9 41-39 14-39-11a39 39 0 0 1 78 0C39 14 9 41 0 50Z';
const LEVELS = [7, 22, 38, 16, 7]
  .map((height, bar) => `M${(bar - 2) * 11.5} ${-10 - height / 2}v${height}`)
  .join('');

/** The mark is a map pin with sound levels cut out of it. `share` is how much of the picture's height it takes. */
const picture = (share: number, colour: string, ground: string) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
    <mask id="levels">
      <path d="${PIN}" fill="white"/>
      <path d="${LEVELS}" stroke="black" stroke-width="7" stroke-linecap="round"/>
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
    <g transform="scale(${share})"><path d="${PIN}" fill="${colour}" mask="url(#levels)"/></g>
  </svg>`;

const ICONS = [
  { name: 'icon', size: 1024, share: 0.7, ground: page },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, share: 0.48 },
  { name: 'splash', size: 512, share: 0.9 },
  { name: 'notification-icon', size: 96, share: 0.9, colour: ink },
  { name: 'favicon', size: 96, share: 0.84, ground: page },
];

for (const { name, size, share, colour = accent, ground = 'none' } of ICONS) {
  const image = sharp(Buffer.from(picture(share, colour, ground))).resize(size);
  // The App Store refuses an icon that has an alpha channel.
  await (ground === 'none' ? image : image.removeAlpha()).toFile(`mobile/assets/${name}.png`);
}
