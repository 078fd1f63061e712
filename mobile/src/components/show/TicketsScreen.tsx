import { isGoingAhead, type Show } from '@contract/shows';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, RoundButton } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { WebPage } from '@/platform/WebPage';
import { openLink } from '@/utils/links';

function TicketShop({ url }: { url: string }) {
  const insets = useSafeAreaInsets();
  const [reached, setReached] = useState(url);
  const leave = (
    <RoundButton icon="external-link" label="Open in browser" onPress={() => openLink(reached)} />
  );
  // The site's name stays in view, since people type card numbers here.
  return (
    <Page title="Tickets" subtitle={new URL(reached).hostname} hasBack actions={leave} scrolls={false}>
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        <WebPage url={url} onNavigate={(next) => /^https?:/.test(next) && setReached(next)} />
      </View>
    </Page>
  );
}

export function TicketsScreen({ show }: { show: Show }) {
  const isOnSale = useNow((now) => isGoingAhead(show, now));
  return isOnSale && show.ticketUrl ? (
    <TicketShop url={show.ticketUrl} />
  ) : (
    <Redirect href={`/show/${show.id}`} />
  );
}
