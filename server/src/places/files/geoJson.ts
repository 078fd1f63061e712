import { JSONParser } from '@streamparser/json';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { Coordinates } from '@contract/geo';
import { columnsOf, degreesOf, plainHeading, readEntry } from './entries';
import type { Field, FileRow } from './entries';

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ coordinates: z.array(z.unknown()).optional() }).nullish(),
});

// OpenStreetMap names these too, but nobody plays at one.
const NOT_VENUES = ['railway', 'waterway', 'boundary', 'power', 'route', 'public_transport', 'natural'];
const RECORD_SEPARATOR = '\u001e';

const plainHeadings = new LRUCache<string, string>({ max: 5000, memoMethod: plainHeading });

/** The middle of an area's extent, or the middle point of a line, since that of its extent may lie off it. */
function middleOf(coordinates: unknown[] = []): Coordinates {
  const points: Coordinates[] = [];
  (function collect(nested: unknown[]) {
    const [lng, lat] = nested;
    if (Array.isArray(lng)) nested.filter(Array.isArray).forEach(collect);
    else points.push({ lat: degreesOf(String(lat)), lng: degreesOf(String(lng)) });
  })(coordinates);

  const [first, last, middle] = [points[0], points.at(-1), points[points.length >> 1]];
  if (middle && (first?.lat !== last?.lat || first?.lng !== last?.lng)) return middle;
  const centre = (axis: keyof Coordinates) => {
    const values = points.map((point) => point[axis]).sort((a, b) => a - b);
    return Number((((values[0] ?? NaN) + (values.at(-1) ?? NaN)) / 2).toFixed(7));
  };
  return { lat: centre('lat'), lng: centre('lng') };
}

function readFeature(value: unknown): FileRow {
  const feature = featureSchema.safeParse(value).data;
  if (!feature) return { skipped: 'no GeoJSON feature' };
  const tags = feature.properties ?? {};
  const headings = Object.keys(tags).map((heading) => plainHeadings.memo(heading));
  const values = Object.values(tags).map((tag) =>
    typeof tag === 'string' || typeof tag === 'number' ? String(tag) : '',
  );
  const valueOf = (field: Field) =>
    columnsOf(field, headings)
      .map((column) => values[column])
      .find(Boolean) ?? '';
  const coordinates = feature.geometry?.coordinates;

  if (valueOf('name') && !valueOf('street')) {
    const isRoad = tags.highway && Array.isArray(coordinates?.[0]);
    if (isRoad)
      return readEntry((field) => (field === 'street' ? valueOf('name') : ''), middleOf(coordinates));
    const isSettlement = tags.place && tags.place !== 'square';
    if (tags.highway || isSettlement || NOT_VENUES.some((tag) => tags[tag]))
      return { skipped: 'a name that is no venue or street' };
  }
  return readEntry(valueOf, middleOf(coordinates));
}

/** Reads a FeatureCollection, or one feature after another, without holding more than a few at a time. */
export async function* readGeoJson(opening: string, text: AsyncIterable<string>): AsyncGenerator<FileRow> {
  const path = /"features"\s*:/.test(opening) ? '$.features.*' : '$';
  const parser = new JSONParser({ paths: [path], keepStack: false, separator: '' });
  const rows: FileRow[] = [];
  parser.onValue = ({ value }) => rows.push(readFeature(value));
  parser.onError = (cause) => {
    throw new Error('The file is cut off or is not valid JSON', { cause });
  };
  for await (const piece of text) {
    parser.write(piece.replaceAll(RECORD_SEPARATOR, ''));
    yield* rows.splice(0);
  }
  if (!parser.isEnded) parser.end();
}
