import type { Me } from '@contract/accounts';
import { Appearance } from 'react-native';

export function applyAppearance(choice: Me['theme']): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
