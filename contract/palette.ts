const dark = {
  page: '#070B1F',
  raised: '#0B102A',
  chip: '#171B2A',
  ink: '#FFFFFF',
  secondary: '#B4B6C0',
  muted: '#9295A3',
  accent: '#B7E628',
  onAccent: '#090515',
  accentInk: '#B7E628',
  info: '#6EA8FF',
  warning: '#FF8A3D',
  danger: '#FF9D9D',
  violet: '#A28FFF',
  outline: '#666E94',
  line: '#232946',
  scrim: '#02030A',
  mapLand: '#10172A',
  mapRoad: '#273147',
  mapWater: '#0A2238',
};

export type Palette = typeof dark;

const light: Palette = {
  page: '#F4F6FC',
  raised: '#FCFDFF',
  chip: '#E5E9F5',
  ink: '#070B1F',
  secondary: '#3F4663',
  muted: '#59607C',
  accent: '#B7E628',
  onAccent: '#090515',
  accentInk: '#456500',
  info: '#1D56B8',
  warning: '#A04000',
  danger: '#B3202F',
  violet: '#5B2FD1',
  outline: '#767E9C',
  line: '#D5DAEA',
  scrim: '#02030A',
  mapLand: '#EEF1F9',
  mapRoad: '#C9CFE2',
  mapWater: '#C4DAF2',
};

/** Every colour of the app and the public pages. `ink` is text, `accentInk` accent text, `line` a divider. */
export const PALETTES = { dark, light };
export type SchemeName = keyof typeof PALETTES;
