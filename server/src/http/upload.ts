import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { invalid } from './failure';

/** A fault of the disk is the server's. Any other means that the form arrived broken. */
export function blameSender(error: Error): never {
  throw 'syscall' in error
    ? error
    : invalid({ file: 'The upload was cut off or is not a valid multipart form' });
}

/** The form's field "file". Its stream is cut off after `fileSize` bytes. */
export async function uploadedFile(request: FastifyRequest, fileSize: number): Promise<MultipartFile> {
  const part = request.isMultipart()
    ? await request.file({ limits: { fileSize } }).catch(blameSender)
    : undefined;
  if (part?.fieldname !== 'file')
    throw invalid({ file: 'Send the file in a multipart form, as the field "file"' });
  return part;
}
