import type { Media } from '@contract/media';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';
import { describeFailure, isWorthRetrying } from '@/api/failures';
import { uploadQuery, useUploadProgress } from '@/api/mediaQueries';
import {
  Callout,
  FlyerImage,
  Icon,
  type IconName,
  joinClasses,
  type NextStep,
  PRESSED,
  ProgressBar,
  Spinner,
  Text,
} from '@/design-system';
import { useChangeEntries } from './Entry';

const TILE = 'items-center justify-center gap-2 rounded-media';

export function PictureTile({ media, label, className }: { media: Media; label: string; className: string }) {
  if (media.kind === 'video') {
    return (
      <View className={joinClasses(TILE, 'bg-chip', className)}>
        <Icon name="film" tone="secondary" />
        <Text variant="label">{label}</Text>
      </View>
    );
  }
  return (
    <FlyerImage
      url={media.cardUrl ?? media.url}
      thumbhash={media.placeholder}
      label={label}
      fit="contain"
      className={joinClasses('rounded-media', className)}
    />
  );
}

interface AddProps extends NextStep {
  icon: IconName;
  hasError?: boolean;
  isBusy: boolean;
  disabled: boolean;
  className: string;
}

export function AddTile({ label, icon, hasError, isBusy, disabled, onPress, className }: AddProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={joinClasses(
        TILE,
        'border border-dashed bg-raised px-1',
        hasError ? 'border-danger' : 'border-outline',
        PRESSED,
        disabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={22} tone="accent" />}
      <Text variant="label" tone="ink" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** Sends a file while it is on screen, and puts the stored copy in its place on the form. */
export function Upload({ file, name }: { file: Media; name: string }) {
  const { data: stored, error, isFetching, refetch } = useQuery(uploadQuery(file));
  const fraction = useUploadProgress((progress) => progress[file.url] ?? 0);
  const change = useChangeEntries();

  const adopt = useEffectEvent((copy: Media) => {
    const swap = (media: Media) => (media.url === file.url ? copy : media);
    change(({ flyer, media }) => ({ flyer: flyer && swap(flyer), media: media.map(swap) }));
  });
  useEffect(() => {
    if (stored) adopt(stored);
  }, [stored]);

  if (error && !isFetching) {
    const retry = isWorthRetrying(error) ? { label: 'Retry', onPress: refetch } : undefined;
    return (
      <Callout
        tone="danger"
        title={`Could not upload ${name}`}
        message={describeFailure(error)}
        action={retry}
      />
    );
  }
  return (
    <View className="gap-1.5">
      <Text variant="caption">{`Uploading ${name}: ${Math.round(fraction * 100)}%`}</Text>
      <ProgressBar label={`Uploading ${name}`} fraction={fraction} />
    </View>
  );
}
