import type { AccountType, Profile } from '@contract/accounts';
import { type ReactNode, use, useRef } from 'react';
import { Keyboard, View } from 'react-native';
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
  /** The field in which the text is typed. */
  children: ReactNode;
}

export function AccountSuggestions({ text, accountType, verb, chosenIds, onPick, children }: Props) {
  const { data: found = [] } = useAccountSearch(text, { accountType, limit: MOST_SUGGESTED });
  const accounts = text.trim() ? found.filter(({ id }) => !chosenIds.includes(id)) : [];
  const scrollTo = use(ScrollToField);
  const field = useRef<View>(null);

  // A phone lifts only the field itself above the keyboard, which would leave the list out of sight.
  const reveal = () => Keyboard.isVisible() && field.current && scrollTo(field.current);

  return (
    <View ref={field} collapsable={false} className="gap-3">
      {children}
      {accounts.length > 0 && (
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
        </View>
      )}
    </View>
  );
}
