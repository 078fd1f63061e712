import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { serverUrl } from '@/api/serverAddress';
import { joinClasses } from '../recipes';

interface Props extends Pick<ViewProps, 'className' | 'style'>, Pick<ImageProps, 'onLoad' | 'blurRadius'> {
  /** A path on the server, or the address of a file on the phone. */
  url: string;
  thumbhash?: string | null;
  /** Leave out where the text beside the picture already says what it is. */
  label?: string;
  fit?: 'cover' | 'contain';
}

/** Its classes or style give the size and the corners. */
export function FlyerImage({ url, thumbhash, label, fit = 'cover', className, style, ...image }: Props) {
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      className={joinClasses('overflow-hidden bg-chip', className)}
      style={style}
    >
      <View aria-hidden className="absolute inset-0">
        <Image
          source={{ uri: serverUrl(url) }}
          placeholder={thumbhash ? { thumbhash } : undefined}
          contentFit={fit}
          placeholderContentFit={fit}
          recyclingKey={url}
          cachePolicy="memory-disk"
          transition={150}
          style={StyleSheet.absoluteFill}
          {...image}
        />
      </View>
    </View>
  );
}
