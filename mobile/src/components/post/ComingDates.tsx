import { countWords } from '@contract/showWords';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { FieldFrame, Icon, joinClasses, PRESSED, Text } from '@/design-system';
import { toggled } from '@/posting/entries';
import { scheduleOf } from '@/posting/times';
import { sayDay } from '@/utils/readerWords';
import { useChangeEntries, useEntries } from './Entry';

const LISTED_AT_FIRST = 9;
const CELL = joinClasses('min-h-11 w-1/2 flex-row items-center gap-2.5', PRESSED);

export function ComingDates({ error }: { error?: string }) {
  const { nights, skipNights = [], isOpenEnded, problem } = useEntries(scheduleOf);
  const change = useChangeEntries();
  const [listsAll, setListsAll] = useState(false);
  const listed = listsAll || nights.length <= LISTED_AT_FIRST + 1 ? nights : nights.slice(0, LISTED_AT_FIRST);
  const later = isOpenEnded ? ' Later dates are added six months ahead.' : '';

  return (
    <FieldFrame
      label={`${countWords(nights.length - skipNights.length, 'date')} to publish`}
      hint={`Tap a date to leave it out.${later}`}
      error={problem ?? error}
    >
      <View className="flex-row flex-wrap">
        {listed.map((night) => {
          const isKept = !skipNights.includes(night);
          return (
            <Pressable
              key={night}
              role="checkbox"
              aria-label={sayDay(night)}
              aria-checked={isKept}
              onPress={() => change({ skipNights: toggled(skipNights, night) })}
              className={CELL}
            >
              <Icon name={isKept ? 'check-square' : 'square'} size={18} tone={isKept ? 'accent' : 'muted'} />
              <Text
                variant="row"
                tone={isKept ? 'ink' : 'muted'}
                className={isKept ? 'shrink' : 'shrink line-through'}
              >
                {sayDay(night)}
              </Text>
            </Pressable>
          );
        })}
        {listed !== nights && (
          <Pressable role="button" onPress={() => setListsAll(true)} className={CELL}>
            <Icon name="chevron-down" size={18} tone="accent" />
            <Text variant="row" tone="accent">{`${nights.length - listed.length} more`}</Text>
          </Pressable>
        )}
      </View>
    </FieldFrame>
  );
}
