import type { Profile } from '@contract/accounts';
import { View } from 'react-native';
import { type IconName, RoundButton } from '@/design-system';
import { openLink } from '@/utils/links';

export function linksOf({ displayName, instagramHandle, spotifyUrl, website }: Profile) {
  const link = (icon: IconName, label: string, url: string | null) =>
    url ? [{ icon, label, onPress: () => openLink(url) }] : [];
  return [
    ...link(
      'instagram',
      `${displayName} on Instagram`,
      instagramHandle && `https://www.instagram.com/${instagramHandle}/`,
    ),
    ...link('headphones', `Listen to ${displayName}`, spotifyUrl),
    ...link('globe', `Website of ${displayName}`, website),
  ];
}

export function SocialLinks({ profile }: { profile: Profile }) {
  const links = linksOf(profile);
  if (links.length === 0) return null;
  return (
    <View className="flex-row gap-2">
      {links.map((link) => (
        <RoundButton key={link.icon} {...link} />
      ))}
    </View>
  );
}
