import type { Media } from '@contract/media';
import type { Show } from '@contract/shows';
import { router, useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { serverUrl } from '@/api/serverAddress';
import { FlyerImage, joinClasses, PRESSED, Section } from '@/design-system';

const NARROWEST_VIDEO = 4 / 5;

/** The flyer is picture 0. */
export const openPicture = ({ id }: Show, position: number): void =>
  router.push(`/show/${id}/pictures?at=${position}`);

function Clip({ video }: { video: Media }) {
  const player = useVideoPlayer(serverUrl(video.url));
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);
  return (
    <View
      className="w-full overflow-hidden rounded-media bg-scrim"
      style={{ aspectRatio: Math.max(video.width / video.height, NARROWEST_VIDEO) }}
    >
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}

export function Gallery({ show }: { show: Show }) {
  if (show.media.length === 0) return null;
  return (
    <Section title="Gallery">
      <View className="flex-row flex-wrap gap-2">
        {show.media.map((item, index) =>
          item.kind === 'video' ? (
            <Clip key={item.url} video={item} />
          ) : (
            <Pressable
              key={index}
              role="button"
              aria-label={`View photo ${index + 1}`}
              onPress={() => openPicture(show, index + 1)}
              className={joinClasses('grow basis-2/5', PRESSED)}
            >
              <FlyerImage
                url={item.cardUrl ?? item.url}
                thumbhash={item.placeholder}
                className="h-40 rounded-media"
              />
            </Pressable>
          ),
        )}
      </View>
    </Section>
  );
}
