import { SHOW_LIMITS } from '@contract/showInput';
import { FREE_PRICE, GENRES } from '@contract/shows';
import { genreWords } from '@contract/showWords';
import { View } from 'react-native';
import { AgeLimitField } from '@/components/fields/AgeLimitField';
import { Button, FieldFrame, Pill, Section, SwitchRow } from '@/design-system';
import { toggled } from '@/posting/entries';
import { Entry, TextEntry, useChangeEntries, useEntries } from './Entry';
import { GalleryField } from './GalleryField';

export function TicketFields() {
  const { ageLimit, soldOut, hasPrice } = useEntries(({ ageLimit, soldOut, price }) => ({
    ageLimit,
    soldOut,
    hasPrice: price !== '',
  }));
  const change = useChangeEntries();
  return (
    <Section title="Tickets">
      <TextEntry
        name="ticketUrl"
        label="Ticket link"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextEntry
        name="price"
        label="Price"
        placeholder="10 adv / 12 door"
        trailing={
          !hasPrice && (
            <Button
              label={FREE_PRICE}
              variant="quiet"
              size="compact"
              className="-mr-3"
              onPress={() => change({ price: FREE_PRICE })}
            />
          )
        }
      />
      <AgeLimitField value={ageLimit} onChange={(age) => change({ ageLimit: age })} />
      <SwitchRow title="Sold out" value={soldOut} onChange={(isSoldOut) => change({ soldOut: isSoldOut })} />
    </Section>
  );
}

export function AboutFields() {
  const chosen = useEntries(({ genres }) => genres);
  const change = useChangeEntries();
  return (
    <Section title="About">
      <TextEntry name="description" label="Description" multiline limit={SHOW_LIMITS.description} />
      <Entry name="genres">
        {(error) => (
          <FieldFrame label={`Genres, up to ${SHOW_LIMITS.genres}`} error={error}>
            <View className="flex-row flex-wrap gap-2">
              {GENRES.map((genre) => (
                <Pill
                  key={genre}
                  label={genreWords(genre)}
                  isSelected={chosen.includes(genre)}
                  disabled={chosen.length >= SHOW_LIMITS.genres && !chosen.includes(genre)}
                  onPress={() => change({ genres: toggled(chosen, genre) })}
                />
              ))}
            </View>
          </FieldFrame>
        )}
      </Entry>
      <GalleryField />
    </Section>
  );
}
