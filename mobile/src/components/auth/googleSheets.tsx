import { signInSchema } from '@contract/accounts';
import { googleSignInSchema, identitySchema } from '@contract/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useGoogleSignIn } from '@/api/accountQueries';
import { Button, FormFailure, Sheet, Text } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { PasswordField } from './credentialFields';
import { IdentityFields } from './IdentityFields';

interface Props {
  idToken: string;
  onClose: () => void;
}

const newUserSchema = googleSignInSchema.extend(identitySchema.shape);
const linkSchema = googleSignInSchema.extend({ password: signInSchema.shape.password });

export function GoogleIdentitySheet({ idToken, onClose }: Props) {
  const form = useForm({
    resolver: zodResolver(newUserSchema),
    defaultValues: { idToken, displayName: '', accountType: 'fan' },
  });
  const { submit, isBusy, failure } = useSubmit(form, useGoogleSignIn());
  return (
    <Sheet
      isOpen
      title="Introduce yourself"
      onClose={onClose}
      footer={<Button label="Create account" isBusy={isBusy} onPress={submit} />}
    >
      <FormProvider {...form}>
        <IdentityFields />
      </FormProvider>
      <FormFailure {...failure} />
    </Sheet>
  );
}

export function GoogleLinkSheet({ idToken, onClose }: Props) {
  const form = useForm({ resolver: zodResolver(linkSchema), defaultValues: { idToken, password: '' } });
  const { submit, isBusy, failure } = useSubmit(form, useGoogleSignIn());
  return (
    <Sheet
      isOpen
      title="Link your account"
      onClose={onClose}
      footer={<Button label="Link and sign in" isBusy={isBusy} onPress={submit} />}
    >
      <Text>
        This e-mail address already has an account. Enter its password once, and Google will sign you in from
        then on.
      </Text>
      <PasswordField
        control={form.control}
        name="password"
        label="Local Gigs password"
        onSubmitEditing={submit}
      />
      <FormFailure {...failure} />
    </Sheet>
  );
}
