import PenLine from 'lucide-react-native/icons/pen-line';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { NoteButton } from '../../../components/sessions/NoteButton';
import { NoteDueTag } from '../../../components/sessions/NoteDueTag';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Row, Stack } from '../../../components/ui/Stack';
import { Tag } from '../../../components/ui/Tag';
import { Caption, Text } from '../../../components/ui/Text';
import { whenLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { canWriteNote, hasBegun, isSettled } from '../../../rules/sessions';
import type { Client } from '../../../types/bookings';

interface Props {
  client: Client;
  photoUrl: string | null | undefined;
  now: number;
}

/** Only a note that is still to write gets a large button, so that those stand out. */
export function ClientCard({ client, photoUrl, now }: Props) {
  const navigator = useNavigator();
  const { childId, childName, session, notesDue } = client;
  const isOpen = canWriteNote(session, now).allowed;
  const written = isOpen && session.status === 'completed';
  const when = whenLabel(session.startAt, now);

  return (
    <Card actions={isOpen && !isSettled(session) && <NoteButton booking={session} now={now} />}>
      <Row gap="xs">
        <Stack grow>
          <LinkRow
            picture={<Avatar name={childName} photoUrl={photoUrl} size={44} />}
            onPress={() => navigator.navigate('ClientRecord', { id: childId })}
          >
            <Text variant="strong">{childName}</Text>
            <Caption>
              {hasBegun(session, now) ? when : t('First session: {when}', { when })}
            </Caption>
            {notesDue > 1 ? (
              <Tag
                label={t('{count, plural, one {# note to write} other {# notes to write}}', {
                  count: notesDue,
                })}
                tint="marigold"
                icon={PenLine}
              />
            ) : (
              <NoteDueTag session={session} now={now} />
            )}
          </LinkRow>
        </Stack>
        {written && (
          <IconButton
            icon={PenLine}
            label={t('Edit note for {child}', { child: childName })}
            onPress={() => navigator.navigate('WriteNote', { id: session.id })}
          />
        )}
      </Row>
    </Card>
  );
}
