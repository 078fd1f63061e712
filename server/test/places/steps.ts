import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importAddressFile } from '../../src/places/importFile';
import { bodyOf, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

export const ATHENS = { lat: 33.96095, lng: -83.37794 };

export const ATHENS_ADDRESSES = `LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE
-83.3801,33.9583,285,W KUDZU ST,,,30601
-83.3801,33.9583,285,W KUDZU ST,B,,30601
-83.3795,33.9585,199,W KUDZU ST,,,30601
-83.3702,33.9611,20-14,5TH AVENUE,,,30601
`;

export const suggestTo =
  (account) =>
  async (q, query = {}) =>
    bodyOf(await account.get('/places', { q, ...query }));

export async function startWithBand(options?) {
  const server = await startTestServer(options);
  const band = await signUp(server, 'band');
  async function saveFile(text, ending = 'txt') {
    const path = join(server.env.DATA_DIR, `${randomUUID()}.${ending}`);
    await writeFile(path, text);
    return path;
  }
  const importText = async (text) => importAddressFile(server.context, await saveFile(text));
  return { server, band, suggest: suggestTo(band), saveFile, importText };
}
