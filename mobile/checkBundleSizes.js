// Fails the phone export when a bundle has outgrown its budget. One careless import can add a megabyte.
const { statSync } = require('node:fs');
const { fileMetadata } = require('./dist/metadata.json');

const MEGABYTES_AT_MOST = { ios: 6.2, android: 6.4 };

for (const [platform, limit] of Object.entries(MEGABYTES_AT_MOST)) {
  const megabytes = statSync(`dist/${fileMetadata[platform].bundle}`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, of at most ${limit}`);
  if (megabytes > limit) process.exitCode = 1;
}
