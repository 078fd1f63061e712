import { countWords } from '@contract/showWords';
import { useEffect, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { ACCENT_FILL, Badge, Icon, joinClasses, RoundButton, Spinner, Text } from '@/design-system';
import { useLiveStore } from '@/live';

// A break that mends itself within this time is not worth a word.
const PATIENCE_MS = 1500;

interface Props {
  newCount: number;
  isMerging: boolean;
  onMerge: () => void;
  isUpToDate: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

function NewShowsBanner({ newCount, isMerging, onMerge }: Props) {
  const label = countWords(newCount, 'new show');
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isMerging}
      onPress={onMerge}
      className={joinClasses(
        'min-h-11 flex-row items-center gap-1.5 rounded-full px-4 active:opacity-80',
        ACCENT_FILL,
      )}
    >
      {isMerging ? <Spinner tone="onAccent" /> : <Icon name="zap" size={16} tone="onAccent" />}
      <Text variant="row" weight="semibold" tone="onAccent">
        {label}
      </Text>
    </Pressable>
  );
}

/** A browser has no pull to refresh. */
function RefreshButton({ isRefreshing, onRefresh }: Props) {
  if (Platform.OS !== 'web') return null;
  return (
    <RoundButton
      icon="rotate-cw"
      label="Refresh"
      variant="bare"
      tone="muted"
      disabled={isRefreshing}
      onPress={onRefresh}
    />
  );
}

function ReconnectingNote() {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? <Badge label="Reconnecting…" tone="muted" /> : null;
}

/** Floats at the empty end of the night's heading, where it covers no card and moves none. */
export function FeedSignals(props: Props) {
  const isOnline = useIsOnline();
  const isStreamDown = useLiveStore((state) => state.status === 'reconnecting');
  const isOutOfTouch = isOnline && (isStreamDown || !props.isUpToDate);
  const hasBanner = props.newCount > 0;
  return (
    <View
      aria-live="polite"
      className={joinClasses(
        'absolute right-5 top-1 gap-1',
        hasBanner ? 'items-end' : 'min-h-11 flex-row-reverse items-center',
      )}
    >
      {hasBanner ? <NewShowsBanner {...props} /> : <RefreshButton {...props} />}
      <View>{isOutOfTouch && <ReconnectingNote />}</View>
    </View>
  );
}
