import { useQuery } from '@tanstack/react-query';
import { callApi } from './client';

export function useIsDemo(): boolean {
  const { data } = useQuery({
    queryKey: ['health'],
    queryFn: ({ signal }) => callApi<{ demo?: boolean }>('GET', '/health', { signal }),
    staleTime: Infinity,
  });
  return data?.demo === true;
}
