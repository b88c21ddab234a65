import type { TherapyType } from './therapists';

export type HomeTab = 'Upcoming' | 'Children' | 'Progress' | 'Today' | 'Schedule' | 'Clients';

/** Each screen and what it is opened with. Only ids belong here, since params become the URL. */
export type ScreenParams = {
  Welcome: undefined;
  CreateAccount: undefined;
  CodeSignIn: undefined;
  ForgotPassword: undefined;
  ConfirmEmail: undefined;
  ChangePassword: undefined;
  Setup: { token?: string } | undefined;
  ResetPassword: { token?: string } | undefined;
  Home: { screen: HomeTab } | undefined;
  Settings: undefined;
  Inbox: undefined;
  AddChild: undefined;
  EditChild: { id: string };
  Files: { id: string };
  FileViewer: { id: string };
  FindTherapist: undefined;
  TherapistDetail: { id: string; therapyType?: TherapyType };
  BookingConfirmed: { id: string };
  SessionDetail: { id: string };
  Reschedule: { id: string };
  PastSessions: undefined;
  Call: { id: string };
  CallTicket: undefined;
  ClientRecord: { id: string };
  WriteNote: { id: string };
  TherapistProfile: undefined;
  WeeklyHours: undefined;
  TimeOff: undefined;
};

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}
