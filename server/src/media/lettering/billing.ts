import anyAscii from 'any-ascii';
import type { Chance } from '../../chance';
import type { Inks } from './design';
import { FACES } from './faces';
import { filled } from './shapes';
import { typeset } from './typeset';
import type { Box, SetBlock, TypeStyle } from './typeset';

/** A title as a poster bills it: the name in large letters, and whatever follows it in small ones. */
export interface Billing {
  headline: string;
  support: string;
}

export type Layout = (billing: Billing, inks: Inks, chance: Chance) => string[];

const UNPRINTABLE =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\p{Variation_Selector}|\p{C}/gu;
const BILLING_BREAK =
  /(?<=.{3})(?:: | [-–—|•·] | (?=(?:w\/|\+ |\(|(?:feat|ft)\.? |featuring ))| (?=with \p{Lu}))/u;

const PRESENTED = /^(.+?) (?:presents:?|present:) (.+)$/iu;

function splitBilling(text: string): Billing {
  const found = BILLING_BREAK.exec(text);
  if (!found) return { headline: text, support: '' };
  return {
    headline: text.slice(0, found.index).replace(/,$/, ''),
    support: text.slice(found.index + found[0].length).replace(/^\(([^()]*)\)$/, '$1'),
  };
}

export function billingOf(title: string): Billing {
  const text =
    title.replace(UNPRINTABLE, ' ').replace(/\s+/g, ' ').trim() || anyAscii(title).replace(/[:_]+/g, ' ');
  const [, presenter, acts = text] = PRESENTED.exec(text) ?? [];
  const { headline, support } = splitBilling(acts);
  return {
    headline,
    support: [support, presenter && `presented by ${presenter}`].filter(Boolean).join(', '),
  };
}

const SUPPORT_GAP = 44;

export const setSupport = (text: string, box: Box, align: TypeStyle['align'], anchor: number): SetBlock =>
  typeset(text, box, { face: FACES.plain, align, anchor, largest: 66, leading: 0.36, tracking: 0.05 });

/** Sets the headline with the support under it, both inside the box. */
export function setBilling(billing: Billing, box: Box, style: TypeStyle): Record<keyof Billing, SetBlock> {
  const supportAt = (y: number) =>
    setSupport(billing.support, { ...box, y, height: 140 }, style.align === 'left' ? 'left' : 'centre', 0);
  const reserved = billing.support ? supportAt(0).bottom + SUPPORT_GAP : 0;
  const headline = typeset(billing.headline, { ...box, height: box.height - reserved }, style);
  return { headline, support: supportAt(headline.bottom + SUPPORT_GAP) };
}

export function caption(billing: Billing, { ink, loud }: Inks, box: Box, style: TypeStyle): string {
  const { headline, support } = setBilling(billing, box, style);
  return filled(ink, headline.svg) + filled(loud, support.svg);
}
