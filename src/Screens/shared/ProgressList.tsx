import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { shownData } from '../../components/Loaded';
import { AdviceBanner } from '../../components/progress/AdviceBanner';
import { GoalChart } from '../../components/progress/GoalChart';
import { NoteCard } from '../../components/progress/NoteCard';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { MINUTE } from '../../rules/time';
import { useNow } from '../../store/hooks';
import { NOTES_PER_PAGE, useProgressInfiniteQuery } from '../../store/notes';
import type { Progress } from '../../types/notes';
import { useFresh } from './useFresh';

// A query redraws its screen several times for each answer. These draw only when the data changes.
const Note = memo(NoteCard);

const Charts = memo(function Charts({ pages }: { pages: Progress[] }) {
  const scores = [...pages].reverse().flatMap((page) => page.scores);
  const charts = (pages[0]?.goals ?? [])
    .map((goal) => ({ goal, scores: scores.filter((score) => score.goalId === goal.id) }))
    .filter((chart) => chart.goal.active || chart.scores.length)
    .sort((a, b) => Number(b.goal.active) - Number(a.goal.active));
  if (!charts.length) return null;
  return (
    <Section title="Goals">
      {charts.map((chart) => (
        <GoalChart key={chart.goal.id} {...chart} />
      ))}
    </Section>
  );
});

/** A child's goal charts, then their session notes. */
export function ProgressList({ childId, header }: { childId: string; header?: ReactNode }) {
  const now = useNow();
  const progress = useFresh(
    useProgressInfiniteQuery({ params: { id: childId }, query: { limit: NOTES_PER_PAGE } }),
  );
  const pages = shownData(progress)?.pages ?? [];

  return (
    <List
      query={progress}
      items={(data) => data.pages.flatMap((page) => page.notes)}
      keyOf={(note) => note.id}
      renderItem={(note) => <Note note={note} now={now - (now % MINUTE)} />}
      header={
        <>
          {header}
          <AdviceBanner />
          <Charts pages={pages} />
          {Boolean(pages[0]?.notes.length) && <Text variant="heading">Session notes</Text>}
        </>
      }
      empty={
        <EmptyState
          icon={NotebookPen}
          tint="leaf"
          title="No notes yet"
          message="After each session the therapist writes a note and scores the goals. They appear here."
        />
      }
    />
  );
}
