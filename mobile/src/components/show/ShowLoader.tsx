import type { ShowDetail } from '@contract/shows';
import type { ReactNode } from 'react';
import { useShowDetail } from '@/api/detailQueries';
import { BlankState, FailedState, goBack, Page, Skeleton } from '@/design-system';
import { useLiveWatch } from '@/live';

const SKELETON = (
  <>
    <Skeleton className="aspect-square w-full" />
    <Skeleton className="h-9 w-3/4" />
    <Skeleton className="h-24" />
  </>
);

/** Gives a screen its show, kept live, and stands in for the screen while there is none. */
export function ShowLoader({ id, children }: { id: string; children: (show: ShowDetail) => ReactNode }) {
  useLiveWatch(id);
  const { show, error, refetch } = useShowDetail(id);
  if (show) return children(show);
  if (show === undefined)
    return <Page hasBack>{error ? <FailedState error={error} onRetry={refetch} /> : SKELETON}</Page>;
  return (
    <Page hasBack>
      <BlankState
        icon="eye-off"
        title="This show is not available"
        message="It was deleted, or hidden after being reported."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Page>
  );
}
