import { passwordChangeSchema } from '@contract/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useChangePassword } from '@/api/accountQueries';
import { PasswordField } from '@/components/auth/credentialFields';
import { Button, FormFailure, Sheet, showToast, Text } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { rememberMe, useMe } from '@/store/sessionStore';

export function PasswordSheet({ title, onClose }: { title: string; onClose: () => void }) {
  const me = useMe();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { newPassword: '', ...(me.hasPassword && { currentPassword: '' }) },
  });
  const { submit, isBusy, failure } = useSubmit(form, useChangePassword(), () => {
    void rememberMe({ ...me, hasPassword: true });
    onClose();
    showToast('Password saved');
  });
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label="Save" isBusy={isBusy} onPress={submit} />}
    >
      <Text>Your other phones and browsers will be signed out.</Text>
      {me.hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submit}
      />
      <FormFailure {...failure} />
    </Sheet>
  );
}
