import type { Coordinates } from '@contract/geo';
import type { Place } from '@contract/places';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Sheet, Text } from '@/design-system';
import { PinSheet } from './PinSheet';
import { PlaceSearch } from './PlaceSearch';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  /** The sheet closes after it. */
  onPick: (place: Place) => void;
  initialText?: string;
  near?: Coordinates | null;
}

/** Suggests addresses, and asks for the pin of one that the gazetteer cannot place exactly. */
export function AddressSheet({ isOpen, onClose, onPick, initialText = '', near }: Props) {
  // Typed text outlives a closed sheet, until the sheet is opened for something else.
  const [typed, setTyped] = useState({ over: initialText, text: initialText });
  const text = typed.over === initialText ? typed.text : initialText;
  const [toPin, setToPin] = useState<Place>();

  function finish(place: Place) {
    setToPin(undefined);
    onPick(place);
    onClose();
  }

  function choose(place: Place) {
    Keyboard.dismiss();
    if (place.kind === 'typed' || place.kind === 'street') setToPin(place);
    else finish(place);
  }

  if (isOpen && toPin)
    return (
      <PinSheet
        suggestion={toPin}
        typedText={text.trim()}
        onPinned={finish}
        onClose={() => setToPin(undefined)}
      />
    );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Find the address" isTall>
      <PlaceSearch
        finds="addresses"
        text={text}
        onChangeText={(next) => setTyped({ over: initialText, text: next })}
        onPick={choose}
        near={near}
      >
        <Text>
          Type a venue’s name, or a street and its town. If the address is not listed, you can pin it on the
          map.
        </Text>
      </PlaceSearch>
    </Sheet>
  );
}
