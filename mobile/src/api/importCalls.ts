import type {
  ApplyChoices,
  ImportOutcome,
  ImportPreview,
  ImportProgress,
  ImportSummary,
  LinkAnswer,
  LinkChanges,
  NewLink,
  PastedRows,
  PreviewChanges,
  UndoOutcome,
} from '@contract/imports';
import type { LocalFile } from '@/platform/appendFile';
import { callApi } from './client';
import { uploadFile } from './upload';

const LINK = '/me/linked-calendar';
// The server may have to wait for another site, or write thousands of shows.
const timeoutMs = 90_000;

const pathOf = (id: string) => `/imports/${encodeURIComponent(id)}`;

export const previewFile = (file: LocalFile, onProgress: (fraction: number) => void) =>
  uploadFile<ImportPreview>('/imports', file, { onProgress, timeoutMs });
export const previewPasted = (body: PastedRows) =>
  callApi<ImportPreview>('POST', '/imports/pasted', { body, timeoutMs });
export const fetchImports = (signal: AbortSignal) =>
  callApi<{ imports: ImportSummary[] }>('GET', '/imports', { signal });
export const fetchPreview = (id: string, signal: AbortSignal) =>
  callApi<ImportPreview>('GET', pathOf(id), { signal, timeoutMs });
export const changePreview = (id: string, body: PreviewChanges) =>
  callApi<ImportPreview>('PATCH', pathOf(id), { body, timeoutMs });
export const applyImport = (id: string, body: ApplyChoices) =>
  callApi<ImportOutcome>('POST', `${pathOf(id)}/apply`, { body, timeoutMs });
export const fetchImportProgress = (id: string, signal: AbortSignal) =>
  callApi<ImportProgress>('GET', `${pathOf(id)}/progress`, { signal });
export const undoImport = (id: string) => callApi<UndoOutcome>('POST', `${pathOf(id)}/undo`, { timeoutMs });

export const fetchLink = (signal: AbortSignal) => callApi<LinkAnswer>('GET', LINK, { signal });
export const linkCalendar = (body: NewLink) => callApi<ImportPreview>('PUT', LINK, { body, timeoutMs });
export const changeLink = (body: LinkChanges) => callApi<LinkAnswer>('PATCH', LINK, { body, timeoutMs });
export const unlinkCalendar = () => callApi<LinkAnswer>('DELETE', LINK);
export const checkLink = () => callApi<LinkAnswer>('POST', `${LINK}/check`, { timeoutMs });
export const publishWaiting = () => callApi<LinkAnswer>('POST', `${LINK}/publish`, { timeoutMs });
export const previewLink = () => callApi<ImportPreview>('POST', `${LINK}/preview`, { timeoutMs });
