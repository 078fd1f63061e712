import { type Media, MEDIA_LIMITS } from '@contract/media';
import { SHOW_LIMITS } from '@contract/showInput';
import { View } from 'react-native';
import { isUploaded } from '@/api/mediaQueries';
import { FieldFrame, RoundButton } from '@/design-system';
import { Entry, useChangeEntries, useEntries } from './Entry';
import { AddTile, PictureTile, Upload } from './PictureTile';
import { usePicking } from './usePicking';

const TILE = 'h-[108px] w-[108px]';
const HINT = `Up to ${SHOW_LIMITS.extraImages} more images, or one video of up to ${MEDIA_LIMITS.seconds} seconds.`;

const nameOf = ({ kind }: Media, position: number) =>
  kind === 'video' ? 'the video' : `image ${position + 1}`;

export function GalleryField() {
  const gallery = useEntries(({ media }) => media);
  const change = useChangeEntries();
  const room = gallery[0]?.kind === 'video' ? 0 : SHOW_LIMITS.extraImages - gallery.length;

  const add = (picked: Media[]) => change(({ media }) => ({ media: [...media, ...picked] }));
  const images = usePicking('image', add, room);
  const video = usePicking('video', add);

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
                  className="absolute -right-1.5 -top-1.5"
                  onPress={() => change({ media: gallery.filter(({ url }) => url !== media.url) })}
                />
              </View>
            ))}
            {room > 0 && <AddTile label="Add images" icon="image" {...images} className={TILE} />}
            {gallery.length === 0 && <AddTile label="Add a video" icon="video" {...video} className={TILE} />}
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
