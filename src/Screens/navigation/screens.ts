import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from '../../types/navigation';
import type { Role } from '../../types/route';
import { WelcomeScreen } from '../account/Welcome/WelcomeScreen';
import { HomeScreen } from './HomeScreen';
import { later } from './later';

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
  CreateAccount: screen(later('CreateAccountScreen'), 'create-account', 'Create account', guest),
  CodeSignIn: screen(later('CodeSignInScreen'), 'code', 'Sign in with a code', guest),
  ForgotPassword: screen(later('ForgotPasswordScreen'), 'forgot-password', 'Forgot password', guest),
  ConfirmEmail: screen(later('ConfirmEmailScreen'), 'confirm-email', 'Confirm your email', users),
  ChangeEmail: screen(later('ChangeEmailScreen'), 'change-email', 'Change email address', users),
  ChangePassword: screen(later('ChangePasswordScreen'), 'change-password', 'Change password', users),
  Setup: screen(later('SetupScreen'), 'setup', 'Set up your admin account', anyone),
  ResetPassword: screen(later('ResetPasswordScreen'), 'reset', 'Choose a new password', anyone),
  Settings: screen(later('SettingsScreen'), 'settings', 'Settings', users),
  Privacy: screen(later('PrivacyScreen'), 'privacy', 'Privacy', anyone),
  Deletions: screen(later('DeletionsScreen'), 'admin/deletions', 'Deletion requests', admin),
  Inbox: screen(later('InboxScreen'), 'notifications', 'Notifications', users),

  AddChild: screen(later('AddChildScreen'), 'add-child', 'Add a child', parent),
  EditChild: screen(later('EditChildScreen'), 'children/:id', 'Child profile', parent),
  FindTherapist: screen(later('FindTherapistScreen'), 'therapists', 'Find a therapist', parent),
  TherapistDetail: screen(later('TherapistDetailScreen'), 'therapists/:id', 'Book a session', parent),
  BookingConfirmed: screen(later('BookingConfirmedScreen'), 'sessions/:id/confirmed', 'Booking confirmed', parent),

  PastSessions: screen(later('PastSessionsScreen'), 'past-sessions', 'Past sessions', participants),
  SessionDetail: screen(later('SessionDetailScreen'), 'sessions/:id', 'Session', participants),
  NoteHistory: screen(later('NoteHistoryScreen'), 'sessions/:id/note/history', 'Earlier versions', participants),
  Reschedule: screen(later('RescheduleScreen'), 'sessions/:id/reschedule', 'Reschedule', participants),
  Files: screen(later('FilesScreen'), 'children/:id/files', 'Files', participants),
  FileViewer: screen(later('FileViewerScreen'), 'files/:id', 'File', participants),
  Call: screen(later('CallScreen'), 'sessions/:id/call', 'Call', participants, bare),
  CallTicket: screen(later('CallTicketScreen'), 'call', 'Call', anyone, bare),

  Support: screen(later('SupportScreen'), 'support', 'Support', participants),
  NewTicket: screen(later('NewTicketScreen'), 'new-ticket', 'Write to the school', participants),
  Ticket: screen(later('TicketScreen'), 'tickets/:id', 'Support ticket', users),
  SupportQueue: screen(later('SupportQueueScreen'), 'support-queue', 'Support queue', ['admin']),

  TherapistProfile: screen(later('TherapistProfileScreen'), 'profile', 'Your profile', therapist),
  WeeklyHours: screen(later('WeeklyHoursScreen'), 'hours', 'Schedule', therapist),
  TimeOff: screen(later('TimeOffScreen'), 'time-off', 'Time off', therapist),
  ClientRecord: screen(later('ClientRecordScreen'), 'clients/:id', 'Client', therapist),
  WriteNote: screen(later('WriteNoteScreen'), 'sessions/:id/note', 'Session note', therapist),

  ReviewTherapists: screen(later('ReviewTherapistsScreen'), 'admin/therapists', 'Therapists', admin),
  ReviewTherapist: screen(later('ReviewTherapistScreen'), 'admin/therapists/:id', 'Therapist', admin),
  ComingSessions: screen(later('ComingSessionsScreen'), 'admin/sessions', 'Upcoming sessions', admin),
  Accounts: screen(later('AccountsScreen'), 'admin/accounts', 'Accounts', admin),
  Account: screen(later('AccountScreen'), 'admin/accounts/:id', 'Account', admin),
  Admins: screen(later('AdminsScreen'), 'admin/admins', 'Admins', admin),
};
