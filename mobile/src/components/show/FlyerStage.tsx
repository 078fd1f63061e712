import type { Show } from '@contract/shows';
import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FlyerImage, goBack, joinClasses, RoundButton, Text, usePageWidth } from '@/design-system';
import { openPicture } from './Gallery';

/** Kept free of the flyer, so that the title, the time and the buttons are in view from the start. */
const DETAILS_IN_VIEW = 280;
const PANEL_CORNER = 28;
const BAR_HEIGHT = 60;

/** Each copy covers the one before: a blur fills what the flyer's shape leaves, and the card's copy is there offline. */
function WholeFlyer({ flyer, top, height }: Pick<Show, 'flyer'> & { top: number; height: number }) {
  const small = { url: flyer.cardUrl ?? flyer.url, thumbhash: flyer.placeholder };
  const uncropped = {
    fit: 'contain',
    className: 'absolute inset-x-0',
    style: { top, bottom: PANEL_CORNER, backgroundColor: 'transparent' },
  } as const;
  return (
    <View className="absolute inset-x-0 overflow-hidden" style={{ height: height + PANEL_CORNER }}>
      <FlyerImage {...small} blurRadius={24} className="absolute -inset-12" />
      <FlyerImage {...small} {...uncropped} />
      <FlyerImage url={flyer.url} {...uncropped} />
    </View>
  );
}

interface Props {
  show: Show;
  action: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The flyer stays still, and the details rise over it. */
export function FlyerStage({ show, action, footer, children }: Props) {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = usePageWidth();
  const [isCovered, setCovered] = useState(false);
  const { flyer } = show;
  // A wide flyer is too short to have its corners covered by the buttons.
  const top = flyer.width > flyer.height ? BAR_HEIGHT : 0;
  const room = screen.height - insets.top - insets.bottom - DETAILS_IN_VIEW;
  const height = Math.min(top + (width * flyer.height) / flyer.width, room);

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <View className="flex-1 overflow-hidden">
        <WholeFlyer flyer={flyer} top={top} height={height} />
        <View
          className={joinClasses(
            'absolute inset-x-0 z-10 flex-row items-center gap-3 px-3',
            isCovered && 'border-b border-line bg-page',
          )}
          style={{ height: BAR_HEIGHT }}
        >
          <RoundButton icon="arrow-left" label="Back" variant="floating" onPress={goBack} />
          <Text aria-hidden variant="row" weight="semibold" numberOfLines={1} className="flex-1 text-center">
            {isCovered && show.title}
          </Text>
          {action}
        </View>
        <ScrollView
          contentContainerClassName="grow"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setCovered(nativeEvent.contentOffset.y > height - BAR_HEIGHT)}
        >
          <Pressable
            role="button"
            aria-label="View the flyer"
            style={{ height }}
            className="active:bg-scrim/20"
            onPress={() => openPicture(show, 0)}
          />
          <View className="grow gap-7 rounded-t-sheet bg-page px-5 pb-7 pt-6">{children}</View>
        </ScrollView>
      </View>
      <View className="border-t border-line px-5 pt-3" style={{ paddingBottom: insets.bottom + 12 }}>
        {footer}
      </View>
    </View>
  );
}
