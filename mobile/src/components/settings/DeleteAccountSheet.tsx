import { View } from 'react-native';
import { useDeleteMe } from '@/api/accountQueries';
import { describeFailure } from '@/api/failures';
import { Button, Callout, ListRow, Sheet, showToast, Text } from '@/design-system';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const deletion = useDeleteMe(() => showToast('Account deleted'));
  const footer = (
    <>
      {deletion.isError && <Callout tone="danger" message={describeFailure(deletion.error)} />}
      <Button
        label="Delete my account"
        variant="danger"
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button label="Keep my account" variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet isOpen title="Delete your account?" onClose={onClose} footer={footer}>
      <View>
        <Text>This cannot be undone.</Text>
        <ListRow icon="user-x" title="Your profile is removed" detail="You are signed out everywhere." />
        <ListRow icon="heart" title="Your RSVPs, saves and follows go" />
        <ListRow icon="slash" title="Your future shows are cancelled" detail="Everyone who RSVP’d is told." />
      </View>
    </Sheet>
  );
}
