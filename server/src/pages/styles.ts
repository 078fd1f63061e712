import { PALETTES } from '@contract/palette';
import type { SchemeName } from '@contract/palette';

const colours = (scheme: SchemeName) =>
  Object.entries(PALETTES[scheme]).reduce(
    (all, [name, colour]) => `${all} --${name}: ${colour};`,
    `color-scheme: ${scheme};`,
  );

export const STYLES = `
:root { ${colours('dark')} }
:root.light { ${colours('light')} }
@media (prefers-color-scheme: light) { :root:not(.dark) { ${colours('light')} } }

* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--ink); overflow-wrap: anywhere;
  font: 0.9375rem/1.5 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif; }
a { color: var(--accentInk); text-underline-offset: 3px; }
a:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--accentInk); outline-offset: 2px; }
img { display: block; background: var(--chip); }
ul, ol { padding: 0; list-style: none; }
h1 { font-size: clamp(1.625rem, 5vw + 0.625rem, 2.5rem); line-height: 1.15; font-weight: 600; letter-spacing: -0.02em; }
h2 { color: var(--accentInk); font-size: 1.25rem; font-weight: 600; margin-bottom: 8px; }
.quiet { color: var(--secondary); }
.prose { color: var(--secondary); line-height: 1.65; white-space: pre-line; }
.stack { display: grid; gap: 28px; align-content: start; grid-template-columns: minmax(0, 1fr); }
.stack.close { gap: 10px; }

.bar, .split, footer { max-width: 1040px; margin-inline: auto; padding-inline: 20px; }
.bar { display: flex; justify-content: space-between; gap: 12px; padding-block: 8px; }
.bar a, .link { display: inline-flex; align-items: center; gap: 8px; min-height: 44px; font-weight: 600; text-decoration: none; }
.link:hover { text-decoration: underline; }
.brand { color: var(--ink); font-size: 1.0625rem; }
.brand::before { content: ''; width: 8px; height: 8px; border: 5px solid var(--accentInk); border-radius: 50%; }
.split { display: grid; gap: 28px; grid-template-columns: minmax(0, 1fr); }
footer { padding-block: 40px; color: var(--muted); font-size: 0.8125rem; }

.actions, .chips { display: flex; flex-wrap: wrap; gap: 8px; }
.button { flex: 1 1 auto; display: grid; place-items: center; min-height: 48px; padding: 8px 16px; border-radius: 12px;
  background: var(--chip); color: var(--ink); font-weight: 600; text-align: center; text-decoration: none; }
.button:hover { box-shadow: inset 0 0 0 1px var(--outline); }
.button.main { flex-basis: 100%; min-height: 56px; border: 1px solid var(--accentInk); background: var(--accent);
  color: var(--onAccent); font-size: 1rem; }
.chip { padding: 3px 10px; border-radius: 99px; background: var(--chip); color: var(--secondary); font-size: 0.75rem; font-weight: 600; }
.chip.danger { color: var(--danger); }
.chip.warning { color: var(--warning); }
.chip.accent { color: var(--accentInk); }

.flyer { width: calc(100% + 40px); height: auto; max-height: 85vh; margin-inline: -20px; object-fit: contain; background: none; }
.when { color: var(--accentInk); font-size: 1.0625rem; font-weight: 600; }
.facts > div { display: grid; grid-template-columns: 4.5rem 1fr; gap: 12px; padding-block: 14px; border-top: 1px solid var(--line); }
.facts dt { color: var(--muted); }
.facts strong { font-weight: 600; }

.venue { padding-top: 20px; }
.avatar { width: 72px; height: 72px; border-radius: 50%; object-fit: cover; }
summary { padding-block: 11px; color: var(--secondary); cursor: pointer; }
code { display: block; margin-top: 8px; padding: 12px; border-radius: 12px; background: var(--chip); font-size: 0.8125rem; user-select: all; }
.gig { display: flex; align-items: center; gap: 12px; border-top: 1px solid var(--line); }
.gig > :first-child { flex: 1; display: flex; align-items: center; gap: 12px; padding-block: 12px; color: inherit; text-decoration: none; }
.gig > :first-child:hover h3 { color: var(--accentInk); }
.gig h3 { font-size: 1rem; line-height: 1.3; font-weight: 600; }
.gig p { margin-top: 2px; font-size: 0.875rem; }
.gig .bill { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1; overflow: hidden; }
.gig .chips { margin-top: 6px; }
.gig time { flex: none; width: 2.25rem; color: var(--muted); font-size: 0.75rem; font-weight: 600; text-align: center; text-transform: uppercase; }
.gig time b { display: block; color: var(--ink); font-size: 1.375rem; line-height: 1.1; }
.gig img { flex: none; width: 56px; height: 70px; border-radius: 8px; object-fit: cover; }
.gig .button { display: none; flex: none; min-height: 44px; }
.cancelled img { opacity: 0.4; }
.cancelled :is(h3, .when) { color: var(--muted); text-decoration: line-through; }
.blank { padding-block: 32px; }
.embed { padding: 20px 16px 8px; }

@media (min-width: 560px) {
  .gig > :first-child { gap: 18px; }
  .gig h3 { font-size: 1.125rem; }
  .gig img { width: 72px; height: 90px; }
  .gig .button { display: grid; }
}
@media (min-width: 820px) {
  .split { grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 56px; align-items: start; padding-top: 32px; }
  .split.venue { grid-template-columns: 300px minmax(0, 1fr); }
  .flyer { position: sticky; top: 24px; width: 100%; margin: 0; border-radius: 8px; }
}
`;
