import { setStringAsync } from 'expo-clipboard';
import { Platform, View } from 'react-native';
import { serverUrl } from '@/api/serverAddress';
import { FieldFrame, RoundButton, Sheet, showToast, Text } from '@/design-system';
import { openLink } from '@/utils/links';

interface LineProps {
  label: string;
  hint: string;
  text: string;
  opens?: string;
}

function LineToCopy({ label, hint, text, opens }: LineProps) {
  const copy = async () => {
    if (await setStringAsync(text).catch(() => false)) showToast(`${label} copied`);
    else showToast('Could not copy. Select the text instead.', { tone: 'danger' });
  };
  return (
    <FieldFrame label={label} hint={hint}>
      <View className="flex-row items-center rounded-control bg-chip py-1 pl-4 pr-1">
        <Text selectable variant="caption" tone="ink" numberOfLines={2} className="min-w-0 flex-1">
          {text}
        </Text>
        {opens !== undefined && (
          <RoundButton
            icon="external-link"
            label={`Open ${label.toLowerCase()}`}
            variant="bare"
            tone="secondary"
            onPress={() => openLink(opens)}
          />
        )}
        <RoundButton
          icon="copy"
          label={`Copy ${label.toLowerCase()}`}
          variant="bare"
          tone="accent"
          onPress={copy}
        />
      </View>
    </FieldFrame>
  );
}

/** The addresses of a venue's calendar that need no account. Only its owner has a use for the embed line. */
export function PublishSheet({
  venueId,
  isMine,
  onClose,
}: {
  venueId: string;
  isMine: boolean;
  onClose: () => void;
}) {
  const page = serverUrl(`/v/${venueId}`);
  const feed = `${page}/calendar.ics`;
  return (
    <Sheet
      isOpen
      title={isMine ? 'Publish your calendar' : 'Subscribe to this calendar'}
      subtitle="These stay current by themselves."
      onClose={onClose}
    >
      <LineToCopy
        label="Subscribe link"
        hint="Add it by address in Google Calendar, Apple Calendar or Outlook."
        text={feed}
        // Android has no app that answers webcal addresses.
        opens={Platform.OS === 'android' ? undefined : feed.replace(/^https?/, 'webcal')}
      />
      <LineToCopy
        label="Public page"
        hint="The coming shows, for anyone, with no account."
        text={page}
        opens={page}
      />
      {isMine && (
        <LineToCopy
          label="Embed line"
          hint="Paste it into your own site’s HTML."
          text={`<iframe src="${page}/embed" title="Upcoming shows" width="100%" height="640" style="border:0" loading="lazy"></iframe>`}
        />
      )}
    </Sheet>
  );
}
