// Builds what is out of date in dist/. Name steps to build only those: `tsx scripts/build.ts server`.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';

interface Step {
  output: string;
  inputs: string[];
  make(destination: string): unknown;
}

function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

// Progress goes to stderr, since `npm pack` prints its own result on stdout.
const run = (command: string) => execSync(command, { stdio: ['ignore', 2, 2] });

function bundleServer(outdir: string) {
  const workers = filesUnder('server/src').filter((file) => file.endsWith('.worker.ts'));
  return build({
    entryPoints: ['server/src/cli/main.ts', ...workers].map((file) => ({
      in: file,
      out: basename(file, '.ts'),
    })),
    outdir,
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    logLevel: 'warning',
  });
}

function exportWebApp(destination: string) {
  run(`npm --prefix mobile run -s export:web -- --output-dir "${destination}"`);
  for (const file of filesUnder(destination).filter((name) => /\.(js|css|json|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

const appSettings = readdirSync('mobile').filter(
  (name) => /\.(js|ts|json|css)$/.test(name) && !name.endsWith('.d.ts'),
);

const STEPS: Record<string, Step> = {
  server: { output: 'server', inputs: ['server/src', 'contract', 'package.json'], make: bundleServer },
  gazetteer: {
    output: 'gazetteer.sqlite',
    inputs: [
      'scripts/buildGazetteer.ts',
      'scripts/gazetteer',
      'server/src/places',
      'server/src/db/migrations/first/places.ts',
      'contract/text.ts',
      'package-lock.json',
    ],
    make: (destination) => run(`npx tsx scripts/buildGazetteer.ts "${destination}"`),
  },
  web: {
    output: 'web',
    inputs: [
      'contract',
      ...['app', 'src', 'assets', 'public', ...appSettings].map((name) => join('mobile', name)),
    ],
    make: exportWebApp,
  },
};

function fingerprintOf(inputs: string[]) {
  const hash = createHash('sha256');
  const sources = inputs.flatMap(filesUnder).filter((file) => !file.endsWith('.test.ts'));
  for (const file of sources) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

const asked = process.argv.slice(2);
for (const folder of ['dist', '.cache']) mkdirSync(folder, { recursive: true });

for (const [name, { output, inputs, make }] of Object.entries(STEPS)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const [destination, stamp, draft] = [
    `dist/${output}`,
    `.cache/${name}.built`,
    resolve(`.cache/${name}-${process.pid}`),
  ];
  const fingerprint = fingerprintOf(inputs);
  if (existsSync(destination) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) continue;

  console.error(`Building ${destination}`);
  // Built aside and moved in whole, so that an interrupted build leaves the last good one.
  await make(draft);
  rmSync(destination, { recursive: true, force: true });
  renameSync(draft, destination);
  writeFileSync(stamp, fingerprint);
}
