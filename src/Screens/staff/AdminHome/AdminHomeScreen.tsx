import CalendarDays from 'lucide-react-native/icons/calendar-days';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import { Card } from '../../../components/ui/Card';
import { Loaded } from '../../../components/ui/Loaded';
import { Page } from '../../../components/ui/Page';
import { Section } from '../../../components/ui/Section';
import { Stack } from '../../../components/ui/Stack';
import { useWide } from '../../../components/ui/theme';
import { useOverviewQuery } from '../../../store/staff';
import { useFresh } from '../../../components/requests/useFresh';
import { Destination } from './Destination';
import { Queues } from './Queues';

export function AdminHomeScreen() {
  const overview = useFresh(useOverviewQuery());
  const wide = useWide();
  return (
    <Page>
      <Stack gap={wide ? 'lg' : 'xl'} style={wide && { flexDirection: 'row' }}>
        <Stack grow={wide}>
          <Section title="Waiting for you">
            <Loaded query={overview}>{(data) => <Queues overview={data} />}</Loaded>
          </Section>
        </Stack>
        <Stack grow={wide}>
          <Section title="Run the service">
            <Card>
              <Destination
                screen="ComingSessions"
                icon={CalendarDays}
                tint="leaf"
                title="Upcoming sessions"
                detail="Cancel one for a family"
              />
              <Destination
                screen="Accounts"
                icon={KeyRound}
                tint="lilac"
                title="Accounts"
                detail="Help someone who is locked out"
              />
              <Destination
                screen="Admins"
                icon={ShieldUser}
                tint="plum"
                title="Admins"
                detail="Invite or remove a colleague"
              />
            </Card>
          </Section>
        </Stack>
      </Stack>
    </Page>
  );
}
