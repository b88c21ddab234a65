import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from '../../types/navigation';
import type { Role } from '../../types/route';
import { AccountScreen } from '../Account/AccountScreen';
import { AccountsScreen } from '../Accounts/AccountsScreen';
import { AdminsScreen } from '../Admins/AdminsScreen';
import { BookingConfirmedScreen } from '../BookingConfirmed/BookingConfirmedScreen';
import { CallScreen } from '../Call/CallScreen';
import { CallTicketScreen } from '../Call/CallTicketScreen';
import { ChangePasswordScreen } from '../ChangePassword/ChangePasswordScreen';
import { AddChildScreen, EditChildScreen } from '../ChildProfile/ChildProfileScreens';
import { ClientRecordScreen } from '../ClientRecord/ClientRecordScreen';
import { CodeSignInScreen } from '../CodeSignIn/CodeSignInScreen';
import { ForgotPasswordScreen } from '../CodeSignIn/ForgotPasswordScreen';
import { ComingSessionsScreen } from '../ComingSessions/ComingSessionsScreen';
import { ConfirmEmailScreen } from '../ConfirmEmail/ConfirmEmailScreen';
import { CreateAccountScreen } from '../CreateAccount/CreateAccountScreen';
import { DeletionsScreen } from '../Deletions/DeletionsScreen';
import { FilesScreen } from '../Files/FilesScreen';
import { FileViewerScreen } from '../FileViewer/FileViewerScreen';
import { FindTherapistScreen } from '../FindTherapist/FindTherapistScreen';
import { InboxScreen } from '../Inbox/InboxScreen';
import { NewTicketScreen } from '../NewTicket/NewTicketScreen';
import { PastSessionsScreen } from '../PastSessions/PastSessionsScreen';
import { PrivacyScreen } from '../Privacy/PrivacyScreen';
import { RescheduleScreen } from '../Reschedule/RescheduleScreen';
import { ResetPasswordScreen } from '../ResetPassword/ResetPasswordScreen';
import { ReviewTherapistScreen } from '../ReviewTherapist/ReviewTherapistScreen';
import { ReviewTherapistsScreen } from '../ReviewTherapists/ReviewTherapistsScreen';
import { SessionDetailScreen } from '../SessionDetail/SessionDetailScreen';
import { SettingsScreen } from '../Settings/SettingsScreen';
import { SetupScreen } from '../Setup/SetupScreen';
import { SupportScreen } from '../Support/SupportScreen';
import { SupportQueueScreen } from '../SupportQueue/SupportQueueScreen';
import { TherapistDetailScreen } from '../TherapistDetail/TherapistDetailScreen';
import { TherapistProfileScreen } from '../TherapistProfile/TherapistProfileScreen';
import { TicketScreen } from '../Ticket/TicketScreen';
import { TimeOffScreen } from '../TimeOff/TimeOffScreen';
import { WeeklyHoursScreen } from '../WeeklyHours/WeeklyHoursScreen';
import { WelcomeScreen } from '../Welcome/WelcomeScreen';
import { WriteNoteScreen } from '../WriteNote/WriteNoteScreen';
import { HomeScreen } from './HomeScreen';

export type Viewer = Role | 'guest';

interface Screen<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  path: string;
  title: string;
  viewers: Viewer[];
  /** Draws its own top, with no header. */
  bare?: boolean;
}

const guest: Viewer[] = ['guest'];
const parent: Viewer[] = ['parent'];
const therapist: Viewer[] = ['therapist'];
const admin: Viewer[] = ['admin'];
const participants: Viewer[] = ['parent', 'therapist'];
const users: Viewer[] = [...participants, 'admin'];
const anyone: Viewer[] = [...users, 'guest'];

const screen = <Name extends ScreenName>(
  component: Screen<Name>['component'],
  path: string,
  title: string,
  viewers: Viewer[],
  options?: { bare: true },
): Screen<Name> => ({ component, path, title, viewers, ...options });

const bare = { bare: true } as const;

/** Every screen, with its URL. A viewer starts on the first one that they may see. */
// prettier-ignore
export const screens: { [Name in ScreenName]: Screen<Name> } = {
  Welcome: screen(WelcomeScreen, 'welcome', 'Welcome', guest, bare),
  Home: screen(HomeScreen, '', 'Home', users, bare),
  CreateAccount: screen(CreateAccountScreen, 'create-account', 'Create account', guest),
  CodeSignIn: screen(CodeSignInScreen, 'code', 'Sign in with a code', guest),
  ForgotPassword: screen(ForgotPasswordScreen, 'forgot-password', 'Forgot password', guest),
  ConfirmEmail: screen(ConfirmEmailScreen, 'confirm-email', 'Confirm your email', users),
  ChangePassword: screen(ChangePasswordScreen, 'change-password', 'Change password', users),
  Setup: screen(SetupScreen, 'setup', 'Set up your admin account', anyone),
  ResetPassword: screen(ResetPasswordScreen, 'reset', 'Choose a new password', anyone),
  Settings: screen(SettingsScreen, 'settings', 'Settings', users),
  Privacy: screen(PrivacyScreen, 'privacy', 'Privacy', anyone),
  Deletions: screen(DeletionsScreen, 'admin/deletions', 'Deletion requests', admin),
  Inbox: screen(InboxScreen, 'notifications', 'Notifications', users),

  AddChild: screen(AddChildScreen, 'add-child', 'Add a child', parent),
  EditChild: screen(EditChildScreen, 'children/:id', 'Child profile', parent),
  FindTherapist: screen(FindTherapistScreen, 'therapists', 'Find a therapist', parent),
  TherapistDetail: screen(TherapistDetailScreen, 'therapists/:id', 'Book a session', parent),
  BookingConfirmed: screen(BookingConfirmedScreen, 'sessions/:id/confirmed', 'Booking confirmed', parent),

  PastSessions: screen(PastSessionsScreen, 'past-sessions', 'Past sessions', participants),
  SessionDetail: screen(SessionDetailScreen, 'sessions/:id', 'Session', participants),
  Reschedule: screen(RescheduleScreen, 'sessions/:id/reschedule', 'Reschedule', participants),
  Files: screen(FilesScreen, 'children/:id/files', 'Files', participants),
  FileViewer: screen(FileViewerScreen, 'files/:id', 'File', participants),
  Call: screen(CallScreen, 'sessions/:id/call', 'Call', participants, bare),
  CallTicket: screen(CallTicketScreen, 'call', 'Call', anyone, bare),

  Support: screen(SupportScreen, 'support', 'Support', participants),
  NewTicket: screen(NewTicketScreen, 'new-ticket', 'Write to the school', participants),
  Ticket: screen(TicketScreen, 'tickets/:id', 'Support ticket', users),
  SupportQueue: screen(SupportQueueScreen, 'support-queue', 'Support queue', ['admin']),

  TherapistProfile: screen(TherapistProfileScreen, 'profile', 'Your profile', therapist),
  WeeklyHours: screen(WeeklyHoursScreen, 'hours', 'Schedule', therapist),
  TimeOff: screen(TimeOffScreen, 'time-off', 'Time off', therapist),
  ClientRecord: screen(ClientRecordScreen, 'clients/:id', 'Client', therapist),
  WriteNote: screen(WriteNoteScreen, 'sessions/:id/note', 'Session note', therapist),

  ReviewTherapists: screen(ReviewTherapistsScreen, 'admin/therapists', 'Therapists', admin),
  ReviewTherapist: screen(ReviewTherapistScreen, 'admin/therapists/:id', 'Therapist', admin),
  ComingSessions: screen(ComingSessionsScreen, 'admin/sessions', 'Upcoming sessions', admin),
  Accounts: screen(AccountsScreen, 'admin/accounts', 'Accounts', admin),
  Account: screen(AccountScreen, 'admin/accounts/:id', 'Account', admin),
  Admins: screen(AdminsScreen, 'admin/admins', 'Admins', admin),
};
