import { DELETION_DAYS } from '../../../types/deletion';
import type { Processor } from '../../../types/school';

export interface Topic {
  title: string;
  facts: [label: string, value: string][];
}

export const collected: Topic = {
  title: 'What we collect',
  facts: [
    [
      'Your account',
      'Your name, email address and notification choices. Your password is kept in a form that nobody can read.',
    ],
    [
      'Your children',
      'Their names, dates of birth, conditions and goals, and the photos, videos and documents that you add. Photos and videos lose their location.',
    ],
    [
      'Sessions',
      'Their times, who joined, for how long, and the therapist’s notes and scores, with their earlier versions. Calls are never recorded.',
    ],
    ['Therapists', 'Their profile, photo, qualifications, working hours and time off.'],
    ['Support', 'The messages that you and the school send each other.'],
    [
      'Your devices',
      'Which are signed in, and where to send alerts. A cookie marks a device that you have signed in on, so that a stranger’s guesses at your password cannot lock it out. Your device keeps a copy of sessions and notes until you sign out.',
    ],
  ],
};

export const readers: Topic = {
  title: 'Who can see it',
  facts: [
    [
      'Your child’s therapists',
      'Your child’s profile, goals and notes, from booking until 90 days after their last session. They see only the files that you share with them, and keep the notes that they wrote.',
    ],
    [
      'School staff',
      'Accounts, support messages, and the times, names and outcomes of sessions. Their screens never show notes, goals, conditions or files.',
    ],
  ],
};

export const deleting: Topic = {
  title: 'Deleting your data',
  facts: [
    [
      'How to ask',
      `Sign in, open Settings and choose “Request data deletion”. The school completes it within ${DELETION_DAYS} days, and until then you can change your mind.`,
    ],
    ['Parents', 'Your account goes, with everything about your children.'],
    [
      'One child',
      `Open the child’s profile and choose “Delete this profile”. If they have had a session, the school erases the record within ${DELETION_DAYS} days, and until then you can undo it.`,
    ],
    [
      'Therapists',
      'Your account and profile go. Your notes stay in each child’s record, under “Former therapist”.',
    ],
    [
      'Backups',
      'Ask the school how long it keeps its backups, since older ones still hold your data.',
    ],
  ],
};

export const processorWording: Record<Processor['kind'], { name: string; receives: string }> = {
  zegocloud: {
    name: 'ZEGOCLOUD',
    receives:
      'Carries the sound and picture of calls, and sees your device’s network address. It is given no names.',
  },
  turn: {
    name: 'Call server',
    receives:
      'Helps calls to connect, and sees your device’s network address. It cannot see or hear a call.',
  },
  firebase: {
    name: 'Google Firebase',
    receives: 'Delivers alerts to phones. An alert holds no name or health detail.',
  },
  mail: {
    name: 'Mail server',
    receives: 'Sends emails to your address. They hold no child’s name or health detail.',
  },
  storage: {
    name: 'File storage',
    receives: 'Keeps the photos, videos and documents that you add.',
  },
};
