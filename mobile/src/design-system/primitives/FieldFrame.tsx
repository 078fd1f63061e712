import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '../recipes';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

/** The label above any input, and its error or hint below. */
export function FieldFrame(props: FieldFrameProps & { aside?: ReactNode; children: ReactNode }) {
  const { label, error, hint, aside, className, children } = props;
  return (
    <View className={joinClasses('gap-2', className)}>
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" tone="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
