import type { Media } from '@contract/media';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { showFailure } from '@/design-system';
import { pickForShow } from '@/posting/pictures';

const PICKING = { mutationKey: ['picking for a show'] };

/** A phone goes on fetching and converting the files after its picker has closed, and a video takes a while. */
export function usePicking(kind: Media['kind'], onPicked: (picked: Media[]) => unknown, atMost = 1) {
  const { mutate, isPending } = useMutation({
    ...PICKING,
    mutationFn: () => pickForShow(kind, atMost),
    onSuccess: (picked) => onPicked(picked),
    onError: showFailure,
  });
  return { onPress: () => mutate(), isBusy: isPending, disabled: useIsPicking() && !isPending };
}

export const useIsPicking = (): boolean => useIsMutating(PICKING) > 0;
