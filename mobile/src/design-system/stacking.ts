import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that is true in the latest mounted of the components that call it. */
export function createStacking(): () => boolean {
  const useMountedIds = create<string[]>(() => []);

  return function useIsOnTop() {
    const id = useId();
    useEffect(() => {
      useMountedIds.setState((ids) => [...ids, id], true);
      return () => useMountedIds.setState((ids) => ids.filter((other) => other !== id), true);
    }, [id]);
    return useMountedIds((ids) => ids.at(-1) === id);
  };
}
