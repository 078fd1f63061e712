import { type Media, MEDIA_LIMITS } from '@contract/media';
import { SHOW_LIMITS } from '@contract/showInput';
import { View } from 'react-native';
import { isUploaded } from '@/api/mediaQueries';
import { FieldFrame, RoundButton, showFailure } from '@/design-system';
import { pickForShow } from '@/posting/pictures';
import { Entry, useChangeEntries, useEntries } from './Entry';
import { AddTile, PictureTile, Upload } from './PictureTile';

const TILE = 'h-[108px] w-[108px]';
const HINT = `Up to ${SHOW_LIMITS.extraImages} more images, or one video of up to ${MEDIA_LIMITS.seconds} seconds.`;

const nameOf = ({ kind }: Media, position: number) =>
  kind === 'video' ? 'the video' : `image ${position + 1}`;

export function GalleryField() {
  const gallery = useEntries(({ media }) => media);
  const change = useChangeEntries();
  const room = gallery[0]?.kind === 'video' ? 0 : SHOW_LIMITS.extraImages - gallery.length;

  const add = (kind: Media['kind'], atMost: number) =>
    pickForShow(kind, atMost).then(
      (picked) => change(({ media }) => ({ media: [...media, ...picked] })),
      showFailure,
    );

  return (
    <Entry name="media">
      {(error) => (
        <FieldFrame label="Gallery" hint={HINT} error={error}>
          <View className="flex-row flex-wrap gap-2.5">
            {gallery.map((media, position) => (
              <View key={media.url}>
                <PictureTile
                  media={media}
                  label={media.kind === 'video' ? 'Video' : `Image ${position + 1}`}
                  className={TILE}
                />
                <RoundButton
                  icon="x"
                  label={`Remove ${nameOf(media, position)}`}
                  variant="floating"
                  className="absolute right-0.5 top-0.5"
                  onPress={() => change({ media: gallery.filter(({ url }) => url !== media.url) })}
                />
              </View>
            ))}
            {room > 0 && (
              <AddTile label="Add images" icon="image" onPress={() => add('image', room)} className={TILE} />
            )}
            {gallery.length === 0 && (
              <AddTile label="Add a video" icon="video" onPress={() => add('video', 1)} className={TILE} />
            )}
          </View>
          {gallery.map(
            (media, position) =>
              !isUploaded(media) && <Upload key={media.url} file={media} name={nameOf(media, position)} />,
          )}
        </FieldFrame>
      )}
    </Entry>
  );
}
