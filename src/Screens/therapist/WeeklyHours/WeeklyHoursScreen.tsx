import { WeeklyHoursEditor } from '../../../components/hours/WeeklyHoursEditor';

/** An applicant has no Schedule tab yet, so the editor is a screen of its own for them. */
export function WeeklyHoursScreen() {
  return <WeeklyHoursEditor />;
}
