import { chanceFrom, pickFrom } from '../../chance';
import type { Chance } from '../../chance';

export const FLYER = { width: 1080, height: 1350 } as const;

/** `ink` and `loud` can be read on `ground`; `warm` and `cool` are only for shapes. */
export interface Inks {
  ground: string;
  ink: string;
  loud: string;
  warm: string;
  cool: string;
}

const inks = (ground: string, ink: string, loud: string, warm: string, cool: string): Inks => ({
  ground,
  ink,
  loud,
  warm,
  cool,
});

export const INK_SETS = [
  inks('#F3E7CF', '#1D1A17', '#C8321E', '#EFA42B', '#1F6F6B'),
  inks('#15131A', '#F7EFDF', '#FF5A36', '#FFC53D', '#3C6FD1'),
  inks('#FFD23F', '#17130E', '#C81E3A', '#FFF6DC', '#1E56A8'),
  inks('#1B35C4', '#FFF7E8', '#FFB8D2', '#FF6242', '#0D1A66'),
  inks('#C9281E', '#FFF3DD', '#FFD04A', '#F58B4C', '#2A1014'),
  inks('#0F3B33', '#F6ECD2', '#F5B841', '#E4643B', '#3F8F73'),
  inks('#FBC4CF', '#231A4F', '#C7163C', '#FF7A45', '#3548C9'),
  inks('#2C1250', '#FFF0DA', '#FF6FAE', '#FFB13D', '#6A3DD6'),
  inks('#BFE6D4', '#12302F', '#C2361F', '#FFF6DF', '#1E7F78'),
  inks('#FF7A2F', '#1A1020', '#3B1585', '#FFE3B3', '#C92F4E'),
  inks('#0B2545', '#F4F1E6', '#5FD6D0', '#F76F5A', '#1F5C99'),
  inks('#F6F2E9', '#14213D', '#1C4FE0', '#FF5C8A', '#FFC933'),
  inks('#47141F', '#FBE8CE', '#F7A53B', '#DD4B39', '#8C2F4B'),
  inks('#101010', '#FAFAF2', '#E4F533', '#FF3E8E', '#4A4AE8'),
  inks('#CDBDF7', '#1E1238', '#B3154F', '#FFE066', '#5A35C8'),
] as const;

/** A flyer's id decides its look, so its colours are known before it is drawn. */
export function designOf(id: string): { inks: Inks; chance: Chance } {
  const chance = chanceFrom(parseInt(id.slice(0, 8), 16));
  return { inks: pickFrom(chance, INK_SETS), chance };
}
