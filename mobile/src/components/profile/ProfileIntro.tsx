import { isPoster } from '@contract/accounts';
import type { ProfileDetail } from '@contract/social';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useFollow } from '@/api/profileQueries';
import { Avatar, Button, Callout, ListRow, showFailure, Text } from '@/design-system';
import { askForPushPermission } from '@/push/permission';
import { openDirections } from '@/utils/links';
import { ACCOUNT_TYPE_NAMES } from './PersonRow';
import { SocialLinks } from './SocialLinks';

const MAIN_ACTION = { size: 'compact', className: 'min-w-28 grow' } as const;

function FollowButton({ profile }: { profile: ProfileDetail }) {
  const { isOn, toggle } = useFollow(profile);
  // An account that has become a fan can still be unfollowed.
  if (!isOn && !isPoster(profile)) return null;
  return (
    <Button
      {...MAIN_ACTION}
      label={isOn ? 'Following' : 'Follow'}
      icon={isOn ? 'check' : 'plus'}
      variant={isOn ? 'secondary' : 'primary'}
      onPress={() => toggle().then(isOn ? undefined : askForPushPermission, showFailure)}
    />
  );
}

export function ProfileIntro({ profile, isMine }: { profile: ProfileDetail; isMine: boolean }) {
  const { displayName, accountType, homeCity, bio, place } = profile;
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-4">
        <Avatar name={displayName} url={profile.avatarUrl} size={80} />
        <View className="flex-1 gap-1">
          <Text variant="sheetTitle">{displayName}</Text>
          <Text variant="label" weight="regular" tone="muted">
            <Text variant="label" weight="semibold" tone="accent">
              {ACCOUNT_TYPE_NAMES[accountType]}
            </Text>
            {homeCity && ` · ${homeCity}`}
          </Text>
        </View>
      </View>
      {profile.hidden && (
        <Callout
          tone="violet"
          icon="eye-off"
          title="Hidden by a moderator"
          message="Other people cannot see this profile or its shows, and it cannot post."
        />
      )}
      {bio !== '' && <Text selectable>{bio}</Text>}
      {place && (
        <View className="-my-2">
          <ListRow
            icon="map-pin"
            title={place.address}
            detail={profile.accessNote}
            onPress={() => openDirections(place)}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {isMine ? (
          <Button
            {...MAIN_ACTION}
            label="Edit profile"
            variant="secondary"
            onPress={() => router.push('/edit-profile')}
          />
        ) : (
          <FollowButton profile={profile} />
        )}
        <SocialLinks profile={profile} />
      </View>
    </View>
  );
}
