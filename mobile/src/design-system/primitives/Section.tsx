import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '../recipes';
import { Text } from './Text';

interface Props {
  title: string;
  className?: string;
  children?: ReactNode;
}

export function Section({ title, className, children }: Props) {
  return (
    <View className={joinClasses('gap-3', className)}>
      <Text variant="section">{title}</Text>
      {children}
    </View>
  );
}
