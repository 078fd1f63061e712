import type { ApplyChoices, ImportPreview, LinkAnswer, PreviewChanges } from '@contract/imports';
import { MINUTE_MS } from '@contract/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMe } from '@/store/sessionStore';
import {
  applyImport,
  changePreview,
  fetchImportProgress,
  fetchImports,
  fetchLink,
  fetchPreview,
} from './importCalls';
import { queryClient } from './queryClient';
import { reload } from './reload';

const PROGRESS_POLL_MS = 400;
const IMPORTS_KEY = ['imports'];
const LINK_KEY = [...IMPORTS_KEY, 'link'];
const PREVIEWS_KEY = ['import-preview'];

// A preview can hold megabytes.
queryClient.setQueryDefaults(PREVIEWS_KEY, { gcTime: MINUTE_MS });

/** With the account's id in its key, a preview is loaded again when the venue sets its address. */
const previewKey = (ownerId: string, id: string) => [...PREVIEWS_KEY, ownerId, id];

export const reloadImports = (): void => reload(IMPORTS_KEY);

export const useRecentImports = () =>
  useQuery({
    queryKey: [...IMPORTS_KEY, 'recent'],
    queryFn: ({ signal }) => fetchImports(signal),
    staleTime: 0,
  });

export const useCalendarLink = () =>
  useQuery({ queryKey: LINK_KEY, queryFn: ({ signal }) => fetchLink(signal), staleTime: 0 });

export const usePreview = (id: string) =>
  useQuery({
    queryKey: previewKey(useMe().id, id),
    queryFn: ({ signal }) => fetchPreview(id, signal),
    refetchOnWindowFocus: false,
  });

/** For any call that answers with a preview. */
export function usePreviewCall<Input = void>(call: (input: Input) => Promise<ImportPreview>) {
  const me = useMe();
  return useMutation({
    mutationFn: call,
    scope: { id: 'import-preview' },
    onSuccess: (preview) => {
      queryClient.setQueryData(previewKey(me.id, preview.id), preview);
      reloadImports();
    },
  });
}

export const useChangePreview = (id: string) =>
  usePreviewCall((changes: PreviewChanges) => changePreview(id, changes));

/** For any call that answers with the linked calendar's state. */
export const useLinkCall = <Input = void>(call: (input: Input) => Promise<LinkAnswer>) =>
  useMutation({
    mutationFn: call,
    onSuccess: (answer) => {
      queryClient.setQueryData(LINK_KEY, answer);
      reloadImports();
    },
  });

export const useApplyImport = (id: string) =>
  useMutation({ mutationFn: (choices: ApplyChoices) => applyImport(id, choices), onSuccess: reloadImports });

export const useImportProgress = (id: string) =>
  useQuery({
    queryKey: ['import-progress', id],
    queryFn: ({ signal }) => fetchImportProgress(id, signal),
    refetchInterval: PROGRESS_POLL_MS,
    gcTime: 0,
  });
