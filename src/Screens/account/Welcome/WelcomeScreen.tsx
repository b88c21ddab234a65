import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { Row, Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../components/ui/theme';
import { Tile } from '../../../components/ui/Tile';
import { therapyLooks } from '../../../components/therapists/therapies';
import { useAppSelector } from '../../../store/hooks';
import { PrivacyLink } from '../../../components/account/PrivacyLink';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { PasswordSignIn } from './PasswordSignIn';

export function WelcomeScreen() {
  const navigator = useNavigator();
  const { expired, deleted } = useAppSelector((state) => state.auth);
  const paddingTop = useSafeAreaInsets().top + space.xl;

  return (
    <Page>
      <Stack gap="xl" style={{ paddingTop, width: '100%', maxWidth: 420, alignSelf: 'center' }}>
        <Row gap="sm">
          {Object.values(therapyLooks).map((look) => (
            <Tile key={look.label} {...look} size={50} />
          ))}
        </Row>
        <Stack gap="xs">
          <Text variant="title">Online Kids Therapy</Text>
          <Text tone="muted">Your school's therapists, by video, at home.</Text>
        </Stack>
        {expired && <Notice message="You were signed out. Please sign in again." />}
        {deleted && (
          <Notice message="Your account has been deleted, and its data is gone from this device." />
        )}
        <PasswordSignIn />
        <Stack gap="sm">
          <Button
            kind="secondary"
            label="Create account"
            onPress={() => navigator.navigate('CreateAccount')}
          />
          <PrivacyLink />
        </Stack>
      </Stack>
    </Page>
  );
}
