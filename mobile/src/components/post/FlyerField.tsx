import { LETTERED_LOOKS, letteringSchema } from '@contract/lettering';
import type { Media } from '@contract/media';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { describeFailure } from '@/api/failures';
import { isUploaded, letteredFlyerQuery } from '@/api/mediaQueries';
import { Button, FieldFrame, FormFailure, Text } from '@/design-system';
import { useDebounced } from '@/hooks/useDebounced';
import type { Entries } from '@/posting/entries';
import { Entry, useChangeEntries, useEntries } from './Entry';
import { AddTile, PictureTile, Upload } from './PictureTile';
import { usePicking } from './usePicking';

const FLYER_TILE = 'h-[140px] w-28';
const TITLE_PAUSE_MS = 700;

/** Keeps the flyer in step with the title as it is typed. */
function Lettering({ look }: { look: number }) {
  const lettering = {
    title: useDebounced(
      useEntries(({ title }) => title.trim()),
      TITLE_PAUSE_MS,
    ),
    look,
  };
  const made = useQuery({
    ...letteredFlyerQuery(lettering),
    enabled: letteringSchema.safeParse(lettering).success,
  });
  const change = useChangeEntries();
  const adopt = useEffectEvent((flyer: Media) => change({ flyer }));
  useEffect(() => {
    if (made.data) adopt(made.data);
  }, [made.data]);
  return (
    made.error && (
      <FormFailure message={describeFailure(made.error)} cause={made.error} onRetry={made.refetch} />
    )
  );
}

export function FlyerField() {
  const form = useFormContext<Entries>();
  const { flyer, look } = useEntries(({ flyer, look }) => ({ flyer, look }));
  const change = useChangeEntries();
  const picking = usePicking('image', ([photo]) => photo && change({ flyer: photo, look: null }));

  async function letter() {
    if (!(await form.trigger('title', { shouldFocus: true }))) return;
    change({ look: flyer?.lettered ? ((look ?? 0) + 1) % LETTERED_LOOKS : 0 });
  }

  return (
    <Entry name="flyer">
      {(error) => (
        <FieldFrame label="Flyer" error={error}>
          <View className="flex-row items-center gap-4">
            {flyer ? (
              <PictureTile media={flyer} label="Your flyer" className={FLYER_TILE} />
            ) : (
              <AddTile
                label="Add flyer"
                icon="image"
                hasError={Boolean(error)}
                {...picking}
                className={FLYER_TILE}
              />
            )}
            <View className="flex-1 gap-2.5">
              {flyer ? (
                <Button
                  label={flyer.lettered ? 'Use a photo' : 'Change photo'}
                  variant="secondary"
                  size="compact"
                  {...picking}
                />
              ) : (
                <Text variant="label" weight="regular">
                  No artwork yet? Start with a poster of the title, and swap it later.
                </Text>
              )}
              <Button
                label={flyer?.lettered ? 'Another design' : 'Make from title'}
                variant="secondary"
                size="compact"
                onPress={letter}
              />
            </View>
          </View>
          {look !== null && <Lettering look={look} />}
          {flyer && !isUploaded(flyer) && <Upload file={flyer} name="the flyer" />}
        </FieldFrame>
      )}
    </Entry>
  );
}
