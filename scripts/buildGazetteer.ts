import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { fillGazetteer } from '../server/src/places/gazetteer';
import { bundledAddresses, worldTowns } from './gazetteer/sources';

const [outFile] = process.argv.slice(2);
if (!outFile) throw new Error('Usage: tsx scripts/buildGazetteer.ts OUTFILE');

const inMemory = new Database(':memory:');
await fillGazetteer(inMemory, worldTowns(), bundledAddresses());

// A running server keeps the file that it opened, and a failed build leaves no half of one.
const unfinished = `${outFile}.part`;
mkdirSync(dirname(outFile), { recursive: true });
rmSync(unfinished, { force: true });
inMemory.prepare('vacuum into ?').run(unfinished);
renameSync(unfinished, outFile);
