import type { Me } from '@contract/accounts';

export function applyAppearance(choice: Me['theme']): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'dark light' : choice;
}
