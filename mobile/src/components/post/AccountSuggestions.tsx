import type { AccountType, Profile } from '@contract/accounts';
import { View } from 'react-native';
import { useAccountSearch } from '@/api/profileQueries';
import { Avatar, Icon, ListRow } from '@/design-system';

const MOST_SUGGESTED = 4;

interface Props {
  text: string;
  accountType: Exclude<AccountType, 'fan'>;
  /** Begins each row's spoken name: "Tag", say. */
  verb: string;
  chosenIds: (string | null)[];
  onPick: (account: Profile) => void;
}

export function AccountSuggestions({ text, accountType, verb, chosenIds, onPick }: Props) {
  const { data: found = [] } = useAccountSearch(text, { accountType, limit: MOST_SUGGESTED });
  const accounts = text.trim() ? found.filter(({ id }) => !chosenIds.includes(id)) : [];
  if (accounts.length === 0) return null;
  return (
    <View className="rounded-control border border-line bg-raised px-4 py-1">
      {accounts.map((account) => (
        <ListRow
          key={account.id}
          aria-label={`${verb} ${account.displayName}`}
          title={account.displayName}
          detail={account.place?.address ?? account.homeCity}
          leading={<Avatar name={account.displayName} url={account.avatarUrl} size={36} />}
          trailing={<Icon name="plus" tone="accent" />}
          onPress={() => onPick(account)}
        />
      ))}
    </View>
  );
}
