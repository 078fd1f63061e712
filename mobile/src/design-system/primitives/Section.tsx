import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '../recipes';
import { Button, type NextStep } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: NextStep;
  className?: string;
  children?: ReactNode;
}

export function Section({ title, action, className, children }: Props) {
  return (
    <View className={joinClasses('gap-3', className)}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="section" className="shrink">
          {title}
        </Text>
        {action && <Button {...action} variant="quiet" size="compact" className="-my-2 -mr-3.5" />}
      </View>
      {children}
    </View>
  );
}
