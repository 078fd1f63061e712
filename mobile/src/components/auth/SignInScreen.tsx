import { signInSchema } from '@contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSignIn } from '@/api/accountQueries';
import { hasFailureCode } from '@/api/failures';
import { Button, Callout, FormFailure, Page, Text } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { useSessionStore } from '@/store/sessionStore';
import { EmailField, PasswordField } from './credentialFields';
import { GoogleEntry } from './GoogleEntry';
import { PosterWall } from './PosterWall';

const FORGOTTEN = 'Forgotten it? Whoever runs this server can reset it for you.';

export function SignInScreen() {
  const hasExpired = useSessionStore((state) => state.lastEnding === 'expired');
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const { submit, isBusy, failure } = useSubmit(form, useSignIn());
  return (
    <Page>
      <View className="grow justify-center gap-6">
        <PosterWall />
        <View className="items-center gap-1">
          <Text variant="title" weight="bold">
            Local Gigs
          </Text>
          <Text variant="row" weight="regular" tone="secondary" className="text-center">
            Live music near you, tonight.
          </Text>
        </View>
        <View className="gap-4">
          {hasExpired && <Callout message="You were signed out. Sign in again to carry on." />}
          <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            hint={hasFailureCode(failure.cause, 'wrong_credentials') ? FORGOTTEN : undefined}
            onSubmitEditing={submit}
          />
          <FormFailure {...failure} />
        </View>
        <View className="gap-2">
          <Button label="Sign in" isBusy={isBusy} onPress={submit} />
          <GoogleEntry />
          <Button label="Create an account" variant="quiet" onPress={() => router.push('/sign-up')} />
        </View>
      </View>
    </Page>
  );
}
