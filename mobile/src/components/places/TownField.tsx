import { useState } from 'react';
import { RoundButton, Sheet } from '@/design-system';
import { PlaceField } from './PlaceField';
import { PlaceSearch } from './PlaceSearch';

interface Props {
  label: string;
  /** Empty for no town. */
  value: string;
  onChange: (town: string) => void;
  error?: string;
}

export function TownField({ label, value, onChange, error }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const clear = (
    <RoundButton
      icon="x"
      label={`Clear ${label.toLowerCase()}`}
      variant="bare"
      tone="muted"
      className="-mr-3"
      onPress={() => onChange('')}
    />
  );
  return (
    <>
      <PlaceField
        label={label}
        value={value}
        prompt="Choose a city"
        error={error}
        trailing={value ? clear : null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label} isTall>
        <PlaceSearch
          finds="towns"
          text={text}
          onChangeText={setText}
          onPick={({ town }) => {
            onChange(town);
            setText('');
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
