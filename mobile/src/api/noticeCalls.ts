import type { Notice } from '@contract/notices';
import { callApi } from './client';

export const fetchNotices = async (signal: AbortSignal) =>
  (await callApi<{ notices: Notice[] }>('GET', '/me/notices', { signal })).notices;

export const sendSeen = (ids: string[]) => callApi('POST', '/me/notices/seen', { body: { ids } });
