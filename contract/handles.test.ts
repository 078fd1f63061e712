import { expect, test } from 'vitest';
import { instagramHandleField } from './handles';

test.each([
  'tin.whistle_',
  ' @Tin.Whistle_ ',
  'instagram.com/tin.whistle_',
  'https://www.instagram.com/tin.whistle_/',
  'HTTP://Instagram.com/tin.whistle_?igsh=MWx0&utm_source=qr',
  'https://m.instagram.com/tin.whistle_/reels/',
  'https://instagram.com/_u/tin.whistle_',
  'https://www.instagram.com/stories/tin.whistle_/3141/',
  'instagr.am/@tin.whistle_#top',
])('%s is read as the bare handle', (pasted) => {
  expect(instagramHandleField.parse(pasted)).toBe('tin.whistle_');
});

test.each(['', '  ', null])('%j clears the handle', (pasted) => {
  expect(instagramHandleField.parse(pasted)).toBeNull();
});

test.each([
  '@',
  'two words',
  'a'.repeat(31),
  'instagram.com',
  'https://www.instagram.com/',
  'https://www.instagram.com/p/C0ffee/',
  'https://www.instagram.com/reel/C0ffee/',
  'https://example.com/tin.whistle_',
  'https://instagram.com.example.com/tin.whistle_',
])('%s names no profile', (pasted) => {
  expect(instagramHandleField.safeParse(pasted).error?.issues[0].message).toMatch(/handle such as/);
});
