import { READS_MILES } from '@/utils/readerWords';

// prettier-ignore
const [LARGE, SMALL] = READS_MILES
  ? [{ unit: 'mi', km: 1.609 }, { unit: 'ft', km: 0.000305 }]
  : [{ unit: 'km', km: 1 }, { unit: 'm', km: 0.001 }];

/** The longest round distance in the reader's units, such as "5 mi" or "200 m", that is no more than this. */
export function roundDistance(mostKm: number): { km: number; label: string } {
  const { unit, km } = mostKm >= LARGE.km ? LARGE : SMALL;
  const power = 10 ** Math.floor(Math.log10(mostKm / km));
  const figure = power * ([5, 2].find((step) => step * power * km <= mostKm) ?? 1);
  return { km: figure * km, label: `${figure} ${unit}` };
}
