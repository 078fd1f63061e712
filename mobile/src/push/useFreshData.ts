import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Runs after each answer from the server, and when `alsoOn` changes. The copy kept for offline use is left alone,
 * since it may be older than what the phone has already scheduled or shown.
 */
export function useFreshData<Data>(
  { data, dataUpdatedAt }: { data: Data | undefined; dataUpdatedAt: number },
  take: (data: Data) => void,
  alsoOn?: unknown,
): void {
  const [startedAt] = useState(Date.now);
  const run = useEffectEvent(take);
  useEffect(() => {
    if (data !== undefined && dataUpdatedAt >= startedAt) run(data);
  }, [data, dataUpdatedAt, startedAt, alsoOn]);
}
