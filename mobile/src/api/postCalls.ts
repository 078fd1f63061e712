import type { NewShow } from '@contract/showInput';
import type { Show } from '@contract/shows';
import { callApi } from './client';

export const postShow = (body: NewShow, idempotencyKey: string) =>
  callApi<Show>('POST', '/shows', { body, idempotencyKey });
