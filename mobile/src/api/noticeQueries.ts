import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchNotices, sendSeen } from './noticeCalls';
import { reload } from './reload';

export const NOTICES_KEY = ['notices'];

export const useNotices = () =>
  useQuery({
    queryKey: NOTICES_KEY,
    queryFn: ({ signal }) => fetchNotices(signal),
    staleTime: 0,
    meta: { offline: true },
  });

export const refreshNotices = (): void => reload(NOTICES_KEY);

export const useMarkSeen = () => useMutation({ mutationFn: sendSeen });
