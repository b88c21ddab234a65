import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { TagLook } from '../ui/Tag';
import { credentials } from '../../services/credentials';
import { sameValues } from '../../store/offline/draftsSlice';
import type { Draft } from '../../types/drafts';

/** In a browser, a sign-in that is not kept takes its drafts with it when the tab closes. */
const endsWithTab = (): boolean => credentials.tabs?.isKept() === false;

export const whereDraftIs = (): string =>
  endsWithTab()
    ? 'Your draft is kept in this tab only. Closing the tab loses it.'
    : 'Your draft is saved on this device.';

export const whenNoteIsSent = (): string =>
  endsWithTab()
    ? 'Note not sent yet. Keep this tab open, and it will be sent when the school can be reached.'
    : 'Note kept on this device. It will be sent when the app is open and can reach the school.';

export function draftLook({
  refusal,
  queued,
  values,
}: Draft): Required<TagLook> & { detail: string } {
  if (refusal)
    return { icon: CircleAlert, tint: 'coral', label: 'Not sent', detail: `Not sent. ${refusal}` };
  if (!queued)
    return { icon: PenLine, tint: 'sand', label: 'Draft', detail: 'Draft, not sent yet' };
  const detail = sameValues(queued, values)
    ? "Waiting to send when you're online"
    : 'Waiting to send, without your later changes. Save again to include them.';
  return { icon: Clock, tint: 'marigold', label: 'Waiting to send', detail };
}
