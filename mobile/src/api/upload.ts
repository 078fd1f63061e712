import { appendFile, type LocalFile } from '@/platform/appendFile';
import { type Answer, exchange, type ExchangeOptions, type Outgoing } from './exchange';

interface UploadOptions extends ExchangeOptions {
  /** Told the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

// fetch reports no upload progress.
function sendForm(
  form: FormData,
  outgoing: Outgoing,
  onProgress: UploadOptions['onProgress'],
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error('The upload did not finish'));
    if (outgoing.signal.aborted) return fail();

    const request = new XMLHttpRequest();
    request.open('POST', outgoing.url);
    for (const [name, value] of Object.entries(outgoing.headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => {
      outgoing.keepWaiting();
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () =>
      resolve({
        status: request.status,
        text: request.responseText,
        retryAfter: request.getResponseHeader('Retry-After'),
      });
    request.onerror = fail;
    request.onabort = fail;
    outgoing.signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

/** Posts a file as the multipart field `file`. The time-out counts from the last byte that moved. */
export function uploadFile<Result>(
  path: string,
  file: LocalFile,
  { onProgress, ...options }: UploadOptions = {},
): Promise<Result> {
  return exchange<Result>(path, options, async (outgoing) => {
    const form = new FormData();
    await appendFile(form, file);
    return sendForm(form, outgoing, onProgress);
  });
}
