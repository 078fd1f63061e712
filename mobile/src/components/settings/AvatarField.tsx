import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { describeFailure } from '@/api/failures';
import { uploadMedia } from '@/api/mediaCalls';
import { Avatar, Button, FieldFrame, FormFailure, ProgressBar, showFailure } from '@/design-system';
import type { LocalFile } from '@/platform/appendFile';
import { pickMedia } from '@/platform/pickMedia';

export const AVATAR_UPLOAD = { mutationKey: ['avatar upload'] };

interface Props {
  name: string;
  url: string | null;
  onChange: (url: string | null) => void;
  error?: string;
}

export function AvatarField({ name, url, onChange, error }: Props) {
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    ...AVATAR_UPLOAD,
    mutationFn: (file: LocalFile) => uploadMedia(file, { onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess: (media) => onChange(media.url),
  });
  const choose = () => pickMedia('image').then(([file]) => file && upload.mutate(file), showFailure);

  return (
    <FieldFrame label="Photo" error={error}>
      <View className="flex-row items-center gap-4">
        <Avatar name={name} url={url} size={84} />
        <View className="flex-1 flex-row flex-wrap gap-x-1">
          <Button
            label={url ? 'Change photo' : 'Add a photo'}
            icon="image"
            variant="secondary"
            size="compact"
            isBusy={upload.isPending}
            onPress={choose}
          />
          {url !== null && (
            <Button
              label="Remove"
              aria-label="Remove photo"
              variant="quiet"
              size="compact"
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
      {upload.isPending && <ProgressBar label="Uploading the photo" fraction={progress} />}
      {upload.isError && (
        <FormFailure
          message={describeFailure(upload.error)}
          cause={upload.error}
          onRetry={() => upload.mutate(upload.variables)}
        />
      )}
    </FieldFrame>
  );
}
