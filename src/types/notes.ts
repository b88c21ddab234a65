import * as z from 'zod';
import { goal, goalTitle, MAX_ACTIVE_GOALS } from './children';
import { byId, id, instant, listOf, optionalText, pageQuery, text } from './fields';
import type { Routes } from './route';
import { therapyType } from './therapists';

export const MAX_SCORE = 10;
const SCORE_HINT = `Give a whole number from 0 to ${MAX_SCORE}.`;
const score = z.int(SCORE_HINT).min(0, SCORE_HINT).max(MAX_SCORE, SCORE_HINT);

export const noteInput = z.object({
  summary: text(10_000, 'Write a short summary of the session.'),
  homeActivities: optionalText(10_000).default(''),
  /** A goal that is left out, or scored null, was not worked on. */
  scores: listOf(z.object({ goalId: id, score: score.nullable() }), 50).default([]),
  /** Goals to add first. The app makes their ids, so that `scores` can name them. */
  newGoals: listOf(z.object({ id, title: goalTitle }), MAX_ACTIVE_GOALS).default([]),
});
export type NoteInput = z.infer<typeof noteInput>;

export const sessionNote = z.object({
  id,
  bookingId: id,
  summary: z.string(),
  homeActivities: z.string(),
  createdAt: instant,
  editedAt: instant.nullable(),
  sessionAt: instant,
  therapistName: z.string(),
  therapyType,
  scores: z.array(z.object({ goalId: id, goalTitle: z.string(), score })),
});
export type SessionNote = z.infer<typeof sessionNote>;

export const goalScore = z.object({
  id,
  goalId: id,
  noteId: id,
  score,
  /** The session's start, so that a late or edited note keeps its place on the chart. */
  recordedAt: instant,
});
export type GoalScore = z.infer<typeof goalScore>;

export const progress = z.object({
  goals: z.array(goal),
  /** The scores of `notes`, oldest first. */
  scores: z.array(goalScore),
  /** Latest first. */
  notes: z.array(sessionNote),
  nextCursor: z.string().optional(),
});
export type Progress = z.infer<typeof progress>;

export const noteRoutes = {
  saveNote: {
    method: 'PUT',
    path: '/bookings/:id/note',
    summary: "Save or edit a session's note, which completes the session",
    access: ['therapist'],
    params: byId,
    body: noteInput,
    reply: sessionNote,
  },
  note: {
    method: 'GET',
    path: '/bookings/:id/note',
    summary: "A session's note",
    access: ['parent', 'therapist'],
    params: byId,
    reply: sessionNote,
  },
  progress: {
    method: 'GET',
    path: '/children/:id/progress',
    summary: "A child's goals, scores and notes: all of them, or the latest `limit` notes",
    access: ['parent', 'therapist'],
    params: byId,
    query: pageQuery,
    reply: progress,
  },
} as const satisfies Routes;
