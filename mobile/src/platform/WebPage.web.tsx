import { BlankState } from '@/design-system';
import { openOutside } from './outside';
import type { WebPageProps } from './WebPage';

/** Ticket shops refuse to be shown inside another site. */
export function WebPage({ url }: WebPageProps) {
  return (
    <BlankState
      icon="external-link"
      title="This page opens in a new tab"
      action={{ label: 'Open', onPress: () => openOutside(url) }}
    />
  );
}
