import type { Place } from '@contract/places';
import { View } from 'react-native';
import { Badge, Icon, type IconName, ListRow } from '@/design-system';

const ICONS: Record<Place['kind'], IconName> = {
  town: 'map',
  street: 'corner-up-right',
  address: 'map-pin',
  venue: 'music',
  typed: 'crosshair',
  pin: 'home',
};

function linesOf({ kind, name, address, town }: Place): { title: string; detail: string } {
  if (name) return { title: name, detail: address };
  const [first = '', ...rest] = address.split(', ');
  if (kind === 'town') return { title: first, detail: rest.join(', ') };
  const title = address.replace(`, ${town}`, '');
  if (kind === 'typed') return { title, detail: `Pin it in ${town}` };
  return { title, detail: kind === 'pin' ? `Your pin in ${town}` : town };
}

export function SuggestionRow({ place, onPick }: { place: Place; onPick: (place: Place) => void }) {
  return (
    <ListRow
      {...linesOf(place)}
      aria-label={place.kind === 'typed' ? `Pin ${place.label}` : place.label}
      leading={
        <View className="h-10 w-10 items-center justify-center rounded-full bg-chip">
          <Icon
            name={ICONS[place.kind]}
            size={17}
            tone={place.venueId || place.kind === 'typed' ? 'accent' : 'secondary'}
          />
        </View>
      }
      trailing={
        place.venueId ? (
          <View>
            <Badge label="Venue" tone="accent" />
          </View>
        ) : null
      }
      onPress={() => onPick(place)}
    />
  );
}
