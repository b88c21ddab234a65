import PenLine from 'lucide-react-native/icons/pen-line';
import { Tag } from '../../components/Tag';
import { isNoteDue, type Session } from '../../rules/sessions';
import { useUser } from '../../store/hooks';

/** Only the therapist sees it. */
export function NoteDueTag({ session, now }: { session: Session; now: number }) {
  if (useUser()?.role !== 'therapist' || !isNoteDue(session, now)) return null;
  return <Tag label="Note due" tint="marigold" icon={PenLine} />;
}
