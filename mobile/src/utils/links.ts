import type { Show } from '@contract/shows';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { serverUrl } from '@/api/serverAddress';
import { showFailure, showToast } from '@/design-system';
import { openOutside, shareLink } from '@/platform/outside';

export function openFeed(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export const openProfile = (id: string): void => router.push(`/people/${id}`);

export const openLink = (url: string): void => void openOutside(serverUrl(url)).catch(showFailure);

/** An approximate pin is only the town's centre, so the maps app is given the address to find. */
export function openDirections(place: Pick<Show, 'address' | 'lat' | 'lng' | 'approximate'>): void {
  const destination = encodeURIComponent(place.approximate ? place.address : `${place.lat},${place.lng}`);
  const maps =
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr='
      : 'https://www.google.com/maps/dir/?api=1&destination=';
  openLink(maps + destination);
}

export async function shareShow({ id, title }: Show): Promise<void> {
  const url = serverUrl(`/s/${id}`);
  if (await shareLink(title, url)) return;
  showToast((await setStringAsync(url)) ? 'Link copied' : url);
}
