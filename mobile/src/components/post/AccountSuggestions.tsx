import type { AccountType, Profile } from '@contract/accounts';
import { type ReactNode, use, useRef } from 'react';
import { View } from 'react-native';
import { useAccountSearch } from '@/api/profileQueries';
import { Avatar, Icon, ListRow } from '@/design-system';
import { ScrollToField } from './Entry';

const MOST_SUGGESTED = 4;

interface Props {
  text: string;
  accountType: Exclude<AccountType, 'fan'>;
  /** Begins each row's spoken name: "Tag", say. */
  verb: string;
  chosenIds: (string | null)[];
  onPick: (account: Profile) => void;
  /** Rows that follow the accounts. */
  otherRows?: ReactNode[];
  /** The field in which the text is typed. */
  children: ReactNode;
}

export function AccountSuggestions({
  text,
  accountType,
  verb,
  chosenIds,
  onPick,
  otherRows = [],
  children,
}: Props) {
  const { data: found = [] } = useAccountSearch(text, { accountType, limit: MOST_SUGGESTED });
  const accounts = text.trim() ? found.filter(({ id }) => !chosenIds.includes(id)) : [];
  const scrollTo = use(ScrollToField);
  const field = useRef<View>(null);

  // Only the field itself is kept above the keyboard and the footer, which would leave the list out of sight.
  const reveal = () => field.current && scrollTo(field.current);

  return (
    <View ref={field} collapsable={false} className="gap-3">
      {children}
      {accounts.length + otherRows.length > 0 && (
        <View onLayout={reveal} className="rounded-control border border-line bg-raised px-4 py-1">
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
          {otherRows}
        </View>
      )}
    </View>
  );
}
