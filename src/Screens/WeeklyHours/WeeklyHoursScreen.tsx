// An applicant has no Schedule tab yet, so the editor is a screen of its own for them.
export { WeeklyHoursEditor as WeeklyHoursScreen } from '../shared/hours/WeeklyHoursEditor';
