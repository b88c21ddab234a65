import PenLine from 'lucide-react-native/icons/pen-line';
import { t } from '../../locales/messages';
import { isNoteDue, seemsMissed } from '../../rules/sessions';
import { useUser } from '../../store/hooks';
import type { Session } from '../../types/bookings';
import { draftLook } from '../offline/draftWording';
import { useStoredDraft } from '../offline/useDraft';
import { Tag } from '../ui/Tag';

/** Only the therapist sees it. */
export function NoteDueTag({ session, now }: { session: Session; now: number }) {
  const isTherapist = useUser()?.role === 'therapist';
  const draft = useStoredDraft(session.id);
  if (draft) {
    const { noteLabel, tint, icon } = draftLook(draft);
    return <Tag label={noteLabel} tint={tint} icon={icon} />;
  }
  if (!isTherapist || !isNoteDue(session, now)) return null;
  return (
    <Tag
      label={seemsMissed(session, now) ? t('What happened?') : t('Note due')}
      tint="marigold"
      icon={PenLine}
    />
  );
}
