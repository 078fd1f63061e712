import { PROFILE_LIMITS } from '@contract/accounts';
import type { Identity } from '@contract/credentials';
import { useController, useFormContext } from 'react-hook-form';
import { FormTextField } from '@/design-system';
import { AccountTypePicker } from './AccountTypePicker';

const NAME_HINTS = {
  fan: 'What others see on a show’s list of attendees',
  band: 'The name that you play under',
  venue: 'The name over the door',
};

/** What a new account is asked, whether it comes by e-mail or from Google. Needs a FormProvider. */
export function IdentityFields() {
  const { control } = useFormContext<Identity>();
  const { field, fieldState } = useController({ control, name: 'accountType' });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint={NAME_HINTS[field.value]}
        limit={PROFILE_LIMITS.displayName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <AccountTypePicker
        hint="You can change this later in Settings."
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}
