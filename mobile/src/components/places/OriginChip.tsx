import { useState } from 'react';
import { ListRow, Pill, Sheet, Spinner } from '@/design-system';
import { useNearMe } from '@/hooks/useDeviceOrigin';
import { originAt, setOrigin, useOriginStore } from '@/store/originStore';
import { LocationProblem } from './LocationProblem';
import { PlaceSearch } from './PlaceSearch';

function CityPicker({ onChosen }: { onChosen: () => void }) {
  const [text, setText] = useState('');
  const { locate, isLocating, problem } = useNearMe(onChosen);
  return (
    <PlaceSearch
      finds="towns"
      text={text}
      onChangeText={setText}
      onPick={(town) => {
        setOrigin(originAt(town));
        onChosen();
      }}
    >
      <ListRow
        aria-label="Near me"
        title="Near me"
        detail="Follows you as you travel"
        icon="navigation"
        tone="accent"
        trailing={isLocating ? <Spinner /> : null}
        disabled={isLocating}
        onPress={locate}
      />
      {problem && <LocationProblem problem={problem} instead="Search for a city instead." />}
    </PlaceSearch>
  );
}

/** Names the origin, and opens the city picker. */
export function OriginChip() {
  const origin = useOriginStore((state) => state.origin);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  if (!origin) return null;
  return (
    <>
      <Pill
        label={origin.label}
        aria-label={`${origin.label}, change city`}
        icon={origin.mode === 'device' ? 'navigation' : 'map-pin'}
        trailingIcon="chevron-down"
        className="shrink"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={close} title="Choose a city" isTall>
        <CityPicker onChosen={close} />
      </Sheet>
    </>
  );
}
