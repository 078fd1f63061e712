import type { Show } from '@contract/shows';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { joinClasses, PRESSED, Text } from '@/design-system';
import { openShow } from '@/utils/openShow';
import { sayTime, sayWhen } from '@/utils/readerWords';
import { ShowBadges } from './ShowBadges';
import { SmallFlyer } from './SmallFlyer';

interface Props {
  show: Show;
  /** The line under the title, in place of the venue's name. An empty one is left out. */
  detail?: string;
  /** Pass false under a heading that gives the date. */
  hasDate?: boolean;
  /** Sits beside the part that is pressed, so it may be a button. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ShowRow({ show, detail = show.venueName, hasDate = true, trailing, onPress }: Props) {
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        onPress={() => (onPress ? onPress() : openShow(show.id))}
        className={joinClasses('flex-1 flex-row items-center gap-3 py-2', PRESSED)}
      >
        <SmallFlyer show={show} className="h-[70px] w-[56px]" />
        <View className="flex-1 gap-0.5">
          <Text variant="label" weight="semibold" tone={show.status === 'active' ? 'info' : 'muted'}>
            {hasDate ? sayWhen(show) : sayTime(show)}
          </Text>
          <Text variant="row" weight="semibold" numberOfLines={2}>
            {show.title}
          </Text>
          {detail !== '' && (
            <Text variant="label" weight="regular" tone="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
          <ShowBadges show={show} className="mt-0.5" />
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
