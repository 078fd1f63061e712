import { queryOptions } from '@tanstack/react-query';
import { fetchShowDetail } from './socialCalls';

/** A form works from the show as the server has it now, never from a copy kept earlier. */
export const freshShowQuery = (id: string) =>
  queryOptions({
    queryKey: ['fresh show', id],
    queryFn: ({ signal }) => fetchShowDetail(id, signal),
    staleTime: 0,
    gcTime: 0,
  });
