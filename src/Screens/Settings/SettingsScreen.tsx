import { skipToken } from '@reduxjs/toolkit/query';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Page } from '../../components/Page';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useUser } from '../../store/hooks';
import { useMyProfileQuery } from '../../store/therapists';
import { useNavigator } from '../shared/useNavigator';
import { useNeedsConfirming } from '../shared/useNeedsConfirming';
import { NotificationPreferences } from './NotificationPreferences';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const navigator = useNavigator();
  const user = useUser();
  const needsConfirming = useNeedsConfirming();
  const profile = useMyProfileQuery(user?.role === 'therapist' ? undefined : skipToken).currentData;
  if (!user) return null;

  return (
    <Page>
      <Card>
        <Row>
          <Avatar name={user.displayName} photoUrl={profile?.photoUrl} />
          <Stack grow style={{ gap: 0 }}>
            <Text variant="heading">{user.displayName}</Text>
            <Text tone="muted">{user.email}</Text>
          </Stack>
        </Row>
        {needsConfirming && (
          <LinkRow onPress={() => navigator.navigate('ConfirmEmail')}>
            <Text variant="strong">Confirm your email address</Text>
          </LinkRow>
        )}
        {user.role === 'therapist' && (
          <LinkRow onPress={() => navigator.navigate('TherapistProfile')}>
            <Text variant="strong">Your profile</Text>
          </LinkRow>
        )}
        <LinkRow onPress={() => navigator.navigate('ChangePassword')}>
          <Text variant="strong">Change password</Text>
        </LinkRow>
      </Card>
      <NotificationPreferences />
      <SignOutButton />
    </Page>
  );
}
