import type { FastifyReply } from 'fastify';
import type { ImportPreview } from '@contract/imports';
import { batchesOf } from '../db/batches';

/** Checking and writing thousands of rows in one go would hold up the feed, so they are written a few at a time. */
export async function sendPreview(
  reply: FastifyReply,
  { rows, ...rest }: ImportPreview,
): Promise<FastifyReply> {
  const pieces = [Buffer.from(`${JSON.stringify(rest).slice(0, -1)},"rows":[`)];
  for await (const batch of batchesOf(rows)) {
    pieces.push(Buffer.from((pieces.length > 1 ? ',' : '') + JSON.stringify(batch).slice(1, -1)));
  }
  return reply.type('application/json; charset=utf-8').send(Buffer.concat([...pieces, Buffer.from(']}')]));
}
