import type { AccountType, Person, Profile } from '@contract/accounts';
import { View } from 'react-native';
import { Avatar, ListRow } from '@/design-system';
import { openProfile } from '@/utils/links';
import { linksOf, SocialLinks } from './SocialLinks';

export const ACCOUNT_TYPE_NAMES: Record<AccountType, string> = { fan: 'Fan', band: 'Band', venue: 'Venue' };

/** Opens the profile. A whole profile has its links beside the name. */
export function PersonRow({
  person,
  detail = ACCOUNT_TYPE_NAMES[person.accountType],
}: {
  person: Person | Profile;
  detail?: string;
}) {
  const hasLinks = 'bio' in person && linksOf(person).length > 0;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <View className="min-w-40 flex-1">
        <ListRow
          leading={<Avatar name={person.displayName} url={person.avatarUrl} size={44} />}
          title={person.displayName}
          detail={detail}
          trailing={hasLinks ? null : undefined}
          onPress={() => openProfile(person.id)}
        />
      </View>
      {hasLinks && <SocialLinks profile={person} />}
    </View>
  );
}
