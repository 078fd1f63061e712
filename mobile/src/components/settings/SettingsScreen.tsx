import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { signOut } from '@/api/accountQueries';
import { askToConfirm, Avatar, ListRow, Page, Section } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PasswordSheet } from './PasswordSheet';
import { AccountTypeSetting, ReminderLeadSetting, ThemeSetting } from './preferences';

async function confirmSignOut() {
  const isConfirmed = await askToConfirm({
    title: 'Sign out?',
    message: 'Your reminders and any unfinished post are removed from this phone. Your RSVPs stay.',
    confirmLabel: 'Yes, sign out',
  });
  if (isConfirmed) await signOut();
}

export function SettingsScreen() {
  const me = useMe();
  const [sheet, setSheet] = useState<'password' | 'delete'>();
  const closeSheet = () => setSheet(undefined);
  const passwordTitle = me.hasPassword ? 'Change password' : 'Set a password';
  return (
    <Page title="Settings" hasBack>
      <View>
        <ListRow
          aria-label="Edit profile"
          leading={<Avatar name={me.displayName} url={me.avatarUrl} size={52} />}
          title={me.displayName}
          detail={me.email}
          onPress={() => router.push('/edit-profile')}
        />
        {me.accountType === 'venue' && (
          <ListRow
            icon="map-pin"
            title="Venue details"
            detail="Address, usual start and age limit"
            onPress={() => router.push('/venue/setup')}
          />
        )}
        {me.isModerator && (
          <ListRow icon="flag" title="Report Queue" onPress={() => router.push('/report-queue')} />
        )}
      </View>
      <Section title="Preferences">
        <View className="gap-5">
          <ThemeSetting />
          <ReminderLeadSetting />
        </View>
      </Section>
      <Section title="Account">
        <AccountTypeSetting />
        <View>
          <ListRow icon="lock" title={passwordTitle} onPress={() => setSheet('password')} />
          <ListRow icon="log-out" title="Sign out" trailing={null} onPress={confirmSignOut} />
          <ListRow
            icon="trash-2"
            title="Delete account"
            tone="danger"
            trailing={null}
            onPress={() => setSheet('delete')}
          />
        </View>
      </Section>
      {sheet === 'password' && <PasswordSheet title={passwordTitle} onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Page>
  );
}
