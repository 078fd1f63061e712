import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeFailure, hasFailureCode } from '@/api/failures';
import { Button, type NextStep } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: NextStep;
  children?: ReactNode;
}

export function BlankState({ icon, title, message, action, children }: Props) {
  return (
    <View className="items-center gap-2 px-5 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-chip">
        <Icon name={icon} size={26} tone="accent" />
      </View>
      <Text variant="cardTitle" className="text-center">
        {title}
      </Text>
      {Boolean(message) && <Text className="max-w-xs text-center">{message}</Text>}
      {action && <Button {...action} size="compact" className="mt-3 min-w-32" />}
      {children}
    </View>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const retry = { label: 'Retry', onPress: onRetry };
  if (hasFailureCode(error, 'offline')) {
    return (
      <BlankState
        icon="wifi-off"
        title={error.message}
        message="This loads once you are back online."
        action={retry}
      />
    );
  }
  return (
    <BlankState
      icon="alert-circle"
      title="That did not load"
      message={describeFailure(error)}
      action={retry}
    />
  );
}
