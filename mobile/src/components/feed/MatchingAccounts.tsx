import { router } from 'expo-router';
import { View } from 'react-native';
import { useAccountSearch } from '@/api/profileQueries';
import { Avatar, ListRow, Text } from '@/design-system';

const MOST_ACCOUNTS = 4;

export function MatchingAccounts({ text }: { text: string }) {
  const { data: accounts } = useAccountSearch(text, { limit: MOST_ACCOUNTS });
  if (!accounts?.length) return null;
  return (
    <View className="px-5 pb-1 pt-3">
      <Text variant="section" className="pb-1.5">
        Bands and venues
      </Text>
      {accounts.map(({ id, displayName, accountType, avatarUrl, place, homeCity }) => (
        <ListRow
          key={id}
          title={displayName}
          detail={[accountType === 'venue' ? 'Venue' : 'Band', place?.town ?? homeCity]
            .filter(Boolean)
            .join(' · ')}
          leading={<Avatar name={displayName} url={avatarUrl} />}
          onPress={() => router.navigate(`/people/${id}`)}
        />
      ))}
    </View>
  );
}
