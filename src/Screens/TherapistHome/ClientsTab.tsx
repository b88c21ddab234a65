import UsersRound from 'lucide-react-native/icons/users-round';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { List } from '../../components/List';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { counted } from '../../components/wording/counted';
import { whenLabel } from '../../components/wording/times';
import { useClientsQuery } from '../../store/bookings';
import { useChildrenQuery } from '../../store/children';
import { useNow } from '../../store/hooks';
import { NoteButton } from '../shared/NoteButton';
import { NoteDueTag } from '../shared/NoteDueTag';
import { useFresh } from '../shared/useFresh';
import { useNavigator } from '../shared/useNavigator';

export function ClientsTab() {
  const navigator = useNavigator();
  const now = useNow();
  const children = useChildrenQuery().currentData?.items;
  const photoOf = (childId: string) => children?.find(({ id }) => id === childId)?.photoUrl;

  return (
    <List
      query={useFresh(useClientsQuery())}
      items={(data) => data.items}
      keyOf={(client) => client.childId}
      renderItem={({ childId, childName, session, notesDue }) => (
        <Card>
          <LinkRow
            picture={<Avatar name={childName} photoUrl={photoOf(childId)} />}
            onPress={() => navigator.navigate('ClientRecord', { id: childId })}
          >
            <Text variant="heading">{childName}</Text>
            <Text tone="muted">{whenLabel(session.startAt, now)}</Text>
            <Row wrap gap="xs">
              <NoteDueTag session={session} now={now} />
              {notesDue > 1 && (
                <Tag label={`${counted(notesDue, 'note')} to write`} tint="marigold" />
              )}
            </Row>
          </LinkRow>
          <NoteButton booking={session} now={now} />
        </Card>
      )}
      empty={
        <EmptyState
          icon={UsersRound}
          tint="sky"
          title="No clients yet"
          message="A child appears here after your first session together."
        />
      }
    />
  );
}
