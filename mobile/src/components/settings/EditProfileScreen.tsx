import { meChangesSchema, PROFILE_LIMITS } from '@contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useChangeMe } from '@/api/accountQueries';
import { TownField } from '@/components/places/TownField';
import { Button, FormFailure, FormTextField, goBack, Page, Section, showToast } from '@/design-system';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useMe } from '@/store/sessionStore';
import { AVATAR_UPLOAD, AvatarField } from './AvatarField';

const LINK_INPUT = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

export function EditProfileScreen() {
  const { avatarUrl, displayName, bio, homeCity, instagramHandle, spotifyUrl } = useMe();
  const form = useForm({
    resolver: zodResolver(meChangesSchema),
    defaultValues: {
      avatarUrl,
      displayName,
      bio,
      homeCity,
      instagramHandle: instagramHandle ?? '',
      spotifyUrl: spotifyUrl ?? '',
    },
  });
  const { control } = form;
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const isUploading = useIsMutating(AVATAR_UPLOAD) > 0;
  const { submit, isBusy, failure } = useSubmit(form, useChangeMe(), () => {
    allowLeaving();
    goBack();
    showToast('Profile saved');
  });

  const footer = (
    <>
      <FormFailure {...failure} />
      <Button label="Save" isBusy={isBusy} disabled={isUploading} onPress={submit} />
    </>
  );
  return (
    <Page title="Edit profile" hasBack footer={footer}>
      <View className="gap-4">
        <Controller
          control={control}
          name="avatarUrl"
          render={({ field, fieldState }) => (
            <AvatarField
              name={displayName}
              url={field.value ?? null}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormTextField
          control={control}
          name="displayName"
          label="Display name"
          limit={PROFILE_LIMITS.displayName}
          autoCapitalize="words"
        />
        <FormTextField control={control} name="bio" label="Bio" limit={PROFILE_LIMITS.bio} multiline />
        <Controller
          control={control}
          name="homeCity"
          render={({ field, fieldState }) => (
            <TownField
              label="Home city"
              value={field.value ?? ''}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </View>
      <Section title="Links">
        <FormTextField
          {...LINK_INPUT}
          control={control}
          name="instagramHandle"
          label="Instagram"
          icon="instagram"
          hint="Your handle, or the link to your profile"
        />
        <FormTextField
          {...LINK_INPUT}
          control={control}
          name="spotifyUrl"
          label="Artist link"
          icon="headphones"
          placeholder="https://"
          hint="Your page on Spotify or another streaming service"
        />
      </Section>
    </Page>
  );
}
