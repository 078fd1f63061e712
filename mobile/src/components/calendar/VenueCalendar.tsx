import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { MonthView } from './MonthView';
import { PublishSheet } from './PublishSheet';
import { useMonthPages } from './useMonthPages';

/** The Calendar tab of a venue's profile. */
export function VenueCalendar({ accountId }: { accountId: string }) {
  const isMine = useMe().id === accountId;
  const pages = useMonthPages(accountId);
  const [isPublishing, setIsPublishing] = useState(false);
  return (
    <View className="gap-5">
      <MonthView pages={pages} />
      <Button
        label={isMine ? 'Publish your calendar' : 'Subscribe'}
        icon="rss"
        variant="secondary"
        size="compact"
        onPress={() => setIsPublishing(true)}
      />
      {isPublishing && (
        <PublishSheet venueId={accountId} isMine={isMine} onClose={() => setIsPublishing(false)} />
      )}
    </View>
  );
}
