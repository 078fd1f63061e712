import { open } from 'node:fs/promises';
import { readCsv } from './csv';
import type { FileRow } from './entries';
import { readGeoJson } from './geoJson';

const OPENING_BYTES = 65_536;
const ADVICE: [RegExp, string][] = [
  [/\.(?:pbf|osm)$/i, 'Convert OpenStreetMap data first: osmium export FILE -o places.geojsonseq'],
  [/\.(?:zip|gz|bz2)$/i, 'Unpack the file first'],
  [/\.(?:xlsx?|ods)$/i, 'Save the sheet as CSV first'],
];

/** Tells CSV from GeoJSON by how the file opens. `onProgress` hears the share of it that has been read. */
export async function* readAddressFile(
  path: string,
  onProgress: (share: number) => void,
): AsyncGenerator<FileRow> {
  const advice = ADVICE.find(([ending]) => ending.test(path))?.[1];
  if (advice) throw new Error(advice);
  const file = await open(path).catch((cause: unknown) => {
    throw new Error(`Cannot read the file ${path}`, { cause });
  });

  try {
    const { size } = await file.stat();
    const { buffer, bytesRead } = await file.read(Buffer.alloc(OPENING_BYTES), 0, OPENING_BYTES, 0);
    const opening = new TextDecoder().decode(buffer.subarray(0, bytesRead));
    const bytes = file.createReadStream({ autoClose: false });
    async function* text() {
      const decoder = new TextDecoder();
      for await (const piece of bytes) {
        yield decoder.decode(piece, { stream: true });
        onProgress(bytes.bytesRead / size);
      }
    }
    yield* (/^[\s\p{Cc}]*\{/u.test(opening) ? readGeoJson : readCsv)(opening, text());
  } finally {
    await file.close();
  }
}
