import type { Show } from '@contract/shows';
import { useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import { serverUrl } from '@/api/serverAddress';
import { FlyerImage, Page, RoundButton, showFailure, Text } from '@/design-system';
import { sharePicture } from '@/platform/outside';

const nameOf = (position: number) => (position === 0 ? 'Flyer' : `Photo ${position}`);

export function PicturesScreen({ show, first }: { show: Show; first: number }) {
  const pictures = [show.flyer, ...show.media.filter(({ kind }) => kind === 'image')];
  const pager = useRef<ScrollView>(null);
  const [box, setBox] = useState<LayoutRectangle>();
  const [reached, setReached] = useState(first);
  const position = pictures[reached] ? reached : 0;
  const turnTo = (next: number, animated = true) =>
    pager.current?.scrollTo({ x: next * (box?.width ?? 0), animated });
  const share = () => sharePicture(serverUrl((pictures[position] ?? show.flyer).url)).catch(showFailure);

  const footer = (
    <View className="flex-row items-center justify-between">
      <RoundButton
        icon="chevron-left"
        label="Previous"
        disabled={position === 0}
        onPress={() => turnTo(position - 1)}
      />
      <Text variant="label" aria-live="polite">
        {position + 1} of {pictures.length}
      </Text>
      <RoundButton
        icon="chevron-right"
        label="Next"
        disabled={position === pictures.length - 1}
        onPress={() => turnTo(position + 1)}
      />
    </View>
  );
  return (
    <Page
      title={nameOf(position)}
      hasBack
      scrolls={false}
      footer={pictures.length > 1 && footer}
      actions={<RoundButton icon="share" label="Share picture" onPress={share} />}
    >
      <View className="flex-1" onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
        {box && (
          <ScrollView
            ref={pager}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={50}
            onContentSizeChange={() => turnTo(position, false)}
            onScroll={({ nativeEvent }) => setReached(Math.round(nativeEvent.contentOffset.x / box.width))}
          >
            {pictures.map(({ url, placeholder }, index) => (
              <ScrollView key={index} maximumZoomScale={4} style={{ width: box.width }}>
                <FlyerImage
                  url={url}
                  thumbhash={placeholder}
                  label={nameOf(index)}
                  fit="contain"
                  style={{ width: box.width, height: box.height, backgroundColor: 'transparent' }}
                />
              </ScrollView>
            ))}
          </ScrollView>
        )}
      </View>
    </Page>
  );
}
