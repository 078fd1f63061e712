import type { Me } from '@contract/accounts';
import { useChangeMe } from '@/api/accountQueries';
import { AccountTypePicker } from '@/components/auth/AccountTypePicker';
import { ChoiceGroup, showFailure, showToast } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { useThemeStore } from '@/store/themeStore';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
] as const;

const LEADS = [
  { value: 60, label: '1 hour' },
  { value: 180, label: '3 hours' },
  { value: 1440, label: '24 hours' },
] as const;

/** A choice shows at once, and goes back with a message if it cannot be saved. */
function useSetting<Name extends 'accountType' | 'reminderLeadMinutes'>(name: Name) {
  const saved = useMe()[name];
  const { mutate, variables, isPending } = useChangeMe();
  return {
    value: (isPending ? variables[name] : undefined) ?? saved,
    onChange: (value: Me[Name]) => mutate({ [name]: value }, { onError: showFailure }),
  };
}

export function ThemeSetting() {
  const choice = useThemeStore((state) => state.choice);
  const { mutate } = useChangeMe();
  const choose = (theme: Me['theme']) => {
    useThemeStore.setState({ choice: theme });
    mutate({ theme }, { onError: () => showToast('Theme changed on this phone only', { tone: 'info' }) });
  };
  return <ChoiceGroup label="Theme" options={THEMES} value={choice} onChange={choose} />;
}

export function ReminderLeadSetting() {
  return (
    <ChoiceGroup label="Remind me before a show" options={LEADS} {...useSetting('reminderLeadMinutes')} />
  );
}

export function AccountTypeSetting() {
  return (
    <AccountTypePicker
      hint="Shows that you have posted stay yours, whichever you choose."
      {...useSetting('accountType')}
    />
  );
}
