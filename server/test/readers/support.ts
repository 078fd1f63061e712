import { strToU8, zipSync } from 'fflate';
import { readListings } from '../../src/imports/readers/readListings';

/** Wednesday 6 January 2027. */
const NOW = Date.parse('2027-01-06T12:00Z');
const WINDOW = { now: NOW, from: Date.parse('2026-01-01'), to: Date.parse('2028-06-01') };

export const attempt = (file, options = {}) => readListings(Buffer.from(file), { ...WINDOW, ...options });

export async function read(file, options = {}) {
  const result = await attempt(file, options);
  if ('refusal' in result) throw new Error(result.refusal.message);
  return result.listings;
}

export const entriesOf = async (file, options = {}) => (await read(file, options)).entries;
export const startsOf = async (file, options = {}) =>
  (await entriesOf(file, options)).map(({ start }) => start);

export const event = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
export const calendar = (...parts) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');
export const sheet = (...rows) => `${rows.join('\n')}\n`;

/** Excel's count of days, as a cell formatted as a date or a time. */
export const dateCell = (day) => ({ style: 1, serial: Date.parse(day) / 86_400_000 + 25_569 });
export const timeCell = (hour, minute = 0) => ({ style: 2, serial: (hour * 60 + minute) / 1440 });

function cellXml(cell, address) {
  if (cell === '') return '';
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${address}" s="${cell.style}"><v>${cell.serial}</v></c>`;
}

const rowsXml = (rows) =>
  rows
    .map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, 'ABCDEFGH'[column] + (row + 1))).join('')}</row>`,
    )
    .join('');

/** An .xlsx from its tabs by name, each given as rows or as the XML of its rows. */
export function workbook(tabs) {
  const each = (xmlOf) => Object.keys(tabs).map(xmlOf).join('');
  const kind = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${kind}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, n) => `<Relationship Id="s${n}" Type="${kind}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="st" Type="${kind}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>',
  };
  Object.values(tabs).forEach((rows, n) => {
    parts[`xl/worksheets/sheet${n}.xml`] =
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rowsXml(rows)}</sheetData></worksheet>`;
  });
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
    mtime: NOW,
  });
}
