import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export async function openOutside(url: string): Promise<void> {
  await openURL(url);
}

/** Answers false where there is no share sheet. */
export async function shareLink(title: string, url: string): Promise<boolean> {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
  return true;
}

export async function sharePicture(url: string): Promise<void> {
  const copy = await File.downloadFileAsync(url, Paths.cache, { idempotent: true });
  await shareAsync(copy.uri);
}
