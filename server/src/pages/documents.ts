import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

const CACHE_BYTES = 16 * 1024 * 1024;

interface Document {
  plain: Buffer;
  gzipped: Buffer;
  tag: string;
}

const documents = new LRUCache<string, Document>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
});
const inTheMaking = new Map<string, Promise<Document>>();

type Render = () => string | Promise<string>;

async function make(key: string, render: Render): Promise<Document> {
  const plain = Buffer.from(await render());
  const document = {
    plain,
    gzipped: await promisify(gzip)(plain),
    tag: `"${hash('sha1', plain, 'base64url')}"`,
  };
  documents.set(key, document);
  return document;
}

function documentFor(key: string, render: Render): Document | Promise<Document> {
  const known = documents.get(key) ?? inTheMaking.get(key);
  if (known) return known;
  const making = make(key, render).finally(() => inTheMaking.delete(key));
  inTheMaking.set(key, making);
  return making;
}

/**
 * Sends a page or a calendar, which is rendered again only when `madeFrom` differs. Readers must ask each time,
 * so that a hidden show is gone at once, and get a 304 while nothing has changed.
 */
export async function sendDocument(
  reply: FastifyReply,
  madeFrom: unknown[],
  render: Render,
): Promise<FastifyReply> {
  const { headers, routeOptions } = reply.request;
  const { plain, gzipped, tag } = await documentFor(
    hash('sha256', JSON.stringify([routeOptions.url, madeFrom])),
    render,
  );
  reply.headers({ etag: `W/${tag}`, 'cache-control': 'no-cache', vary: 'accept-encoding, accept-language' });
  if (headers['if-none-match']?.includes(tag)) return reply.code(304).send();
  if (!/\bgzip\b(?!; ?q=0(?![.\d]))/.test(headers['accept-encoding'] ?? '')) return reply.send(plain);
  return reply.header('content-encoding', 'gzip').send(gzipped);
}
