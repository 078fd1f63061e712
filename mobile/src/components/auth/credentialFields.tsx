import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps, RoundButton } from '@/design-system';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  return (
    <FormTextField
      label="E-mail address"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FormTextFieldProps<Values, Output> & { isNew?: boolean }) {
  const [isShown, setShown] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? 'At least 8 characters' : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <RoundButton
          icon={isShown ? 'eye-off' : 'eye'}
          label={isShown ? 'Hide what I typed' : 'Show what I typed'}
          variant="bare"
          tone="muted"
          className="-mr-3"
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
