import { useQuery } from '@tanstack/react-query';
import { fetchNotices } from './noticeCalls';

const NOTICES_KEY = ['notices'];

export const useNotices = () =>
  useQuery({
    queryKey: NOTICES_KEY,
    queryFn: ({ signal }) => fetchNotices(signal),
    refetchOnWindowFocus: 'always',
    meta: { offline: true },
  });
