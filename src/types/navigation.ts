import type { TherapyType } from './therapists';

export type HomeTab = 'Upcoming' | 'Children' | 'Progress' | 'Today' | 'Schedule' | 'Clients';

/** Each screen and what it is opened with. Only ids belong here, since params become the URL. */
export type ScreenParams = {
  Welcome: undefined;
  CreateAccount: undefined;
  CodeSignIn: undefined;
  ForgotPassword: undefined;
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Setup: { token?: string } | undefined;
  ResetPassword: { token?: string } | undefined;
  Home: { screen: HomeTab } | undefined;
  Settings: undefined;
  Privacy: undefined;
  Deletions: undefined;
  Inbox: undefined;
  AddChild: undefined;
  EditChild: { id: string };
  Files: { id: string };
  FileViewer: { id: string };
  FindTherapist: undefined;
  /** `again` is a session whose child, therapy and weekly time are suggested. */
  TherapistDetail: { id: string; therapyType?: TherapyType; again?: string };
  BookingConfirmed: { id: string };
  SessionDetail: { id: string };
  NoteHistory: { id: string };
  Reschedule: { id: string };
  PastSessions: undefined;
  Call: { id: string };
  CallTicket: undefined;
  ClientRecord: { id: string };
  WriteNote: { id: string };
  TherapistProfile: undefined;
  WeeklyHours: undefined;
  TimeOff: undefined;
  ReviewTherapists: undefined;
  ReviewTherapist: { id: string };
  ComingSessions: undefined;
  Accounts: undefined;
  Account: { id: string };
  Admins: undefined;
  Support: undefined;
  NewTicket: { draftId?: string; bookingId?: string } | undefined;
  Ticket: { id: string };
  SupportQueue: undefined;
};

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}
