import { signUpSchema } from '@contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSignUp } from '@/api/accountQueries';
import { Button, FormFailure, Page } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { EmailField, PasswordField } from './credentialFields';
import { GoogleEntry } from './GoogleEntry';
import { IdentityFields } from './IdentityFields';

export function SignUpScreen() {
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '', displayName: '', accountType: 'fan' as const },
  });
  const { submit, isBusy, failure } = useSubmit(form, useSignUp());
  const [step, setStep] = useState<'credentials' | 'identity'>('credentials');
  const stepBack = () => setStep('credentials');
  usePreventRemove(step === 'identity', stepBack);

  // Only the server knows that an address is taken, and it says so after the second step.
  const { errors } = form.formState;
  if (step === 'identity' && (errors.email ?? errors.password)) stepBack();

  const stepOn = async () => {
    if (await form.trigger(['email', 'password'], { shouldFocus: true })) setStep('identity');
  };

  if (step === 'identity') {
    const footer = (
      <>
        <FormFailure {...failure} />
        <Button label="Create account" isBusy={isBusy} onPress={submit} />
      </>
    );
    return (
      <Page title="Introduce yourself" subtitle="Step 2 of 2" hasBack onBack={stepBack} footer={footer}>
        <FormProvider {...form}>
          <IdentityFields />
        </FormProvider>
      </Page>
    );
  }
  return (
    <Page
      title="Create an account"
      subtitle="Step 1 of 2"
      hasBack
      footer={<Button label="Continue" onPress={stepOn} />}
    >
      <View className="gap-4">
        <EmailField
          control={form.control}
          name="email"
          hint="Only for signing in. Nobody else sees it."
          onChangeText={() => form.clearErrors('email')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label="Password"
          onChangeText={() => form.clearErrors('password')}
          onSubmitEditing={stepOn}
        />
      </View>
      <GoogleEntry />
    </Page>
  );
}
