import { router } from 'expo-router';
import { BlankState, Page } from '@/design-system';

export function MissingScreen() {
  return (
    <Page title="Not found" hasBack>
      <BlankState
        icon="compass"
        title="Nothing at this address"
        message="The link may be old or cut short."
        action={{ label: 'Go to the feed', onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
