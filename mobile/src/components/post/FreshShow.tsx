import type { Show } from '@contract/shows';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { freshShowQuery } from '@/api/postQueries';
import { FailedState, Page, Skeleton } from '@/design-system';

interface Props {
  id: string;
  title: string;
  children: (show: Show) => ReactNode;
}

/** Loads the show that a form starts from, once. */
export function FreshShow({ id, title, children }: Props) {
  const { data, error, refetch } = useQuery({ ...freshShowQuery(id), staleTime: 'static' });
  if (data) return children(data);
  return (
    <Page title={title} hasBack>
      {error ? (
        <FailedState error={error} onRetry={refetch} />
      ) : (
        <>
          <Skeleton className="h-[54px] rounded-control" />
          <Skeleton className="h-[140px] w-28 rounded-media" />
          <Skeleton className="h-[54px] rounded-control" />
        </>
      )}
    </Page>
  );
}
