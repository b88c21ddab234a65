import { skipToken } from '@reduxjs/toolkit/query';
import { NOTES_PER_PAGE, useProgressInfiniteQuery } from '../../../store/endpoints/notes';
import type { Booking } from '../../../types/bookings';
import type { ChartPoint } from '../../../types/notes';

/** Each goal's latest score before this session, by the goal's id. The form never waits for it. */
export function useLastScores({ childId, startAt }: Booking): Map<string, ChartPoint | undefined> {
  const progress = useProgressInfiniteQuery(
    childId ? { params: { id: childId }, query: { limit: NOTES_PER_PAGE } } : skipToken,
  );
  const charts = progress.currentData?.pages[0]?.charts ?? [];
  return new Map(
    charts.map(({ goalId, points }) => [goalId, points.filter(({ at }) => at < startAt).at(-1)]),
  );
}
