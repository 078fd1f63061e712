import type { Profile } from '@contract/accounts';
import { View } from 'react-native';
import { type IconName, RoundButton } from '@/design-system';
import { openLink } from '@/utils/links';

export function SocialLinks({
  profile: { displayName, instagramHandle, spotifyUrl, website },
}: {
  profile: Profile;
}) {
  const links: { icon: IconName; label: string; url: string | null }[] = [
    {
      icon: 'instagram',
      label: `${displayName} on Instagram`,
      url: instagramHandle && `https://www.instagram.com/${instagramHandle}/`,
    },
    { icon: 'headphones', label: `Listen to ${displayName}`, url: spotifyUrl },
    { icon: 'globe', label: `Website of ${displayName}`, url: website },
  ];
  if (!links.some(({ url }) => url)) return null;
  return (
    <View className="flex-row gap-2">
      {links.map(
        ({ url, ...button }) =>
          url && <RoundButton key={button.icon} {...button} onPress={() => openLink(url)} />,
      )}
    </View>
  );
}
