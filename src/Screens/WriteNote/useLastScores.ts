import { skipToken } from '@reduxjs/toolkit/query';
import { NOTES_PER_PAGE, useProgressInfiniteQuery } from '../../store/notes';
import type { Booking } from '../../types/bookings';
import type { GoalScore } from '../../types/notes';

/** Each goal's latest score before this session, by the goal's id. The form never waits for it. */
export function useLastScores({ childId, startAt }: Booking): Map<string, GoalScore> {
  const progress = useProgressInfiniteQuery(
    childId ? { params: { id: childId }, query: { limit: NOTES_PER_PAGE } } : skipToken,
  );
  const oldestFirst = progress.currentData?.pages[0]?.scores ?? [];
  const earlier = oldestFirst.filter((score) => Date.parse(score.recordedAt) < Date.parse(startAt));
  return new Map(earlier.map((score) => [score.goalId, score]));
}
