import { DISTANCE_KM } from '@contract/feed';
import { useState } from 'react';
import { RoundButton } from '@/design-system';
import { hasTraits, useFilterStore } from '@/store/filterStore';
import { FiltersSheet } from './FiltersSheet';

export function FiltersButton({ variant }: { variant?: 'chip' | 'floating' }) {
  const [isOpen, setIsOpen] = useState(false);
  // The chips show the dates, so the dot stands for the filters that are out of sight.
  const isInUse = useFilterStore(({ choices }) => choices.km !== DISTANCE_KM.usual || hasTraits(choices));
  return (
    <>
      <RoundButton
        icon="sliders"
        label={isInUse ? 'Filters, in use' : 'Filters'}
        variant={variant}
        hasDot={isInUse}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FiltersSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
