import { View } from 'react-native';
import { ACCENT_FILL, Icon, joinClasses, Text, type Tone } from '@/design-system';

const shortCount = (count: number) => (count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`);

function Count({ count, tone }: { count: number; tone: Tone }) {
  return (
    <Text variant="label" weight="bold" tone={tone} allowFontScaling={false}>
      {shortCount(count)}
    </Text>
  );
}

interface FaceProps {
  count: number;
  /** Something here starts within 24 hours. */
  isSoon?: boolean;
  isSelected?: boolean;
}

/** The dot says "soon" to those who cannot tell the ring's orange from its lime. */
function SoonDot({ className }: { className: string }) {
  return (
    <View
      className={joinClasses(
        'absolute h-3.5 w-3.5 rounded-full border-2 border-raised bg-warning',
        className,
      )}
    />
  );
}

export function PinFace({ count, isSoon, isSelected }: FaceProps) {
  const tone = isSoon ? 'warning' : 'accent';
  return (
    <View
      className={joinClasses(
        'h-12 w-12 items-center justify-center rounded-full',
        !isSelected ? 'bg-raised/0' : isSoon ? 'bg-warning/40' : 'bg-accent/50',
      )}
    >
      <View
        className={joinClasses(
          'h-[34px] w-[34px] items-center justify-center rounded-full border-[2.5px] bg-raised',
          isSoon ? 'border-warning' : 'border-accent-ink',
        )}
      >
        {count > 1 ? <Count count={count} tone={tone} /> : <Icon name="music" size={15} tone={tone} />}
      </View>
      {isSoon && <SoonDot className="right-1 top-1" />}
    </View>
  );
}

export function ClusterFace({ count, isSoon, isSelected }: FaceProps) {
  return (
    <View
      className={joinClasses(
        'h-14 w-14 items-center justify-center rounded-full',
        isSelected ? 'bg-violet/50' : 'bg-violet/20',
      )}
    >
      <View className="h-[46px] w-[46px] items-center justify-center rounded-full border-[3px] border-violet bg-raised">
        <Count count={count} tone="ink" />
      </View>
      {isSoon && <SoonDot className="right-1 top-1" />}
    </View>
  );
}

export function OriginDot() {
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-info/25">
      <View className="h-3.5 w-3.5 rounded-full border-2 border-raised bg-info" />
    </View>
  );
}

/** Its point is the middle of its box, so centring the box puts it on the spot. */
export function PlaceNeedle() {
  return (
    <View className="h-24 items-center">
      <View
        className={joinClasses('h-[34px] w-[34px] items-center justify-center rounded-full', ACCENT_FILL)}
      >
        <Icon name="music" size={16} tone="onAccent" />
      </View>
      <View className="h-[11px] w-0.5 bg-accent-ink" />
      <View className="h-1.5 w-1.5 rounded-full bg-accent-ink" />
    </View>
  );
}

export function ApproximateHalo() {
  return <View className="h-24 w-24 rounded-full border border-accent-ink/60 bg-accent/20" />;
}
