import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { t } from '../../locales/messages';
import { credentials } from '../../services/credentials';
import { sameValues } from '../../store/state/draftsSlice';
import type { Draft } from '../../types/drafts';
import type { TagLook } from '../ui/Tag';

/** In a browser, a sign-in that is not kept takes its drafts with it when the tab closes. */
const endsWithTab = (): boolean => credentials.tabs?.isKept() === false;

export const whereDraftIs = (): string =>
  endsWithTab()
    ? t('Your draft is kept in this tab only. Closing the tab loses it.')
    : t('Your draft is saved on this device.');

export const whenNoteIsSent = (): string =>
  endsWithTab()
    ? t(
        'Note not sent yet. Keep this tab open, and it will be sent when the school can be reached.',
      )
    : t('Note kept on this device. It will be sent when the app is open and can reach the school.');

interface DraftLook extends Required<Omit<TagLook, 'label'>> {
  /** For a tag on the session that the draft is a note of. */
  noteLabel: string;
  detail: string;
}

export function draftLook({ refusal, queued, values }: Draft): DraftLook {
  if (refusal)
    return {
      icon: CircleAlert,
      tint: 'coral',
      noteLabel: t('Note: not sent'),
      detail: t('Not sent. {refusal}', { refusal }),
    };
  if (!queued)
    return {
      icon: PenLine,
      tint: 'sand',
      noteLabel: t('Note: draft'),
      detail: t('Draft, not sent yet'),
    };
  const detail = sameValues(queued, values)
    ? t('Waiting to send')
    : t('Waiting to send, without your later changes. Save again to include them.');
  return { icon: Clock, tint: 'marigold', noteLabel: t('Note: waiting to send'), detail };
}
