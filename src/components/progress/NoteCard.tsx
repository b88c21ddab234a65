import { MAX_SCORE, type SessionNote } from '../../types/notes';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { useNarrow } from '../theme';
import { Tile } from '../Tile';
import { therapyLooks, therapyName } from '../wording/therapies';
import { localDate, longDateLabel } from '../wording/times';
import { AdviceBanner } from './AdviceBanner';

export function NoteCard({ note, now }: { note: SessionNote; now: number }) {
  const narrow = useNarrow();
  return (
    <Card>
      <Row>
        {!narrow && <Tile {...therapyLooks[note.therapyType]} size={44} />}
        <Stack grow style={{ gap: 0 }}>
          <Text variant="strong">{longDateLabel(localDate(note.sessionAt), now)}</Text>
          <Text variant="small" tone="muted">
            {therapyName(note.therapyType)} with {note.therapistName}
            {note.editedAt ? ' · Edited' : ''}
          </Text>
        </Stack>
      </Row>
      <Text selectable>{note.summary}</Text>
      <Fact label="To try at home" value={note.homeActivities} />
      {note.scores.map(({ goalId, goalTitle, score }) => (
        <Row key={goalId} accessible>
          <Text variant="small" style={{ flex: 1 }}>
            {goalTitle}
          </Text>
          <Text variant="label">
            {score} of {MAX_SCORE}
          </Text>
        </Row>
      ))}
      <AdviceBanner />
    </Card>
  );
}
