import { townName } from '@contract/places';
import { View } from 'react-native';
import { useAccountSearch } from '@/api/profileQueries';
import { ACCOUNT_TYPE_NAMES, PersonRow } from '@/components/profile/PersonRow';
import { Text } from '@/design-system';

const MOST_ACCOUNTS = 3;

export function MatchingAccounts({ text }: { text: string }) {
  const { data: accounts } = useAccountSearch(text, { limit: MOST_ACCOUNTS });
  if (!accounts?.length) return null;
  return (
    <View className="px-5 pb-1 pt-3">
      <Text variant="section" className="pb-1.5">
        Bands and venues
      </Text>
      {accounts.map((account) => {
        const details = [
          ACCOUNT_TYPE_NAMES[account.accountType],
          townName(account.place?.town ?? account.homeCity),
        ];
        return <PersonRow key={account.id} person={account} detail={details.filter(Boolean).join(' · ')} />;
      })}
    </View>
  );
}
