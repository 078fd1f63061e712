import type { Coordinates } from '@contract/geo';
import type { Place } from '@contract/places';
import { useState } from 'react';
import { AddressSheet } from './AddressSheet';
import { PlaceField } from './PlaceField';

interface Props {
  label: string;
  address: string | null | undefined;
  approximate?: boolean;
  onPick: (place: Place) => void;
  error?: string;
  hint?: string;
  near?: Coordinates | null;
}

export function AddressField({ address, approximate, hint, onPick, near, ...field }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PlaceField
        {...field}
        value={address}
        prompt="Street and town, or a venue"
        hint={approximate ? 'The pin is approximate, so directions use the address as written.' : hint}
        onPress={() => setIsOpen(true)}
      />
      <AddressSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onPick={onPick} near={near} />
    </>
  );
}
