import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';

export const ALLOW_LOOPBACK = { FETCH_ALLOW: '127.0.0.1' };

let identity;

/** A site of the test's own. Set `answer` to change what it says; `requests` holds what it was asked. */
export async function startSite({ isSecure = false } = {}) {
  const { cert, private: key } = await (identity ??= generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  }));
  const folder = await mkdtemp(join(tmpdir(), 'local-gigs-site-'));
  const certFile = join(folder, 'cert.pem');
  await writeFile(certFile, cert);
  const server = (isSecure ? https.createServer({ cert, key }) : http.createServer()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  let edition = 0;

  const site = {
    cert,
    certFile,
    url: `${isSecure ? 'https' : 'http'}://127.0.0.1:${server.address().port}`,
    requests: [],
    answer: (_request, response) => response.writeHead(404).end(),
    serve(body) {
      const etag = `"${++edition}"`;
      site.answer = ({ headers }, response) =>
        headers['if-none-match'] === etag
          ? response.writeHead(304).end()
          : response.writeHead(200, { etag }).end(body);
    },
    async close() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
  server.on('request', (request, response) => {
    site.requests.push(request);
    site.answer(request, response);
  });
  return site;
}
