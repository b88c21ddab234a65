import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Video from 'lucide-react-native/icons/video';
import { isOver, type Session } from '../rules/sessions';
import type { BookingStatus } from '../types/bookings';
import { Tag, type TagLook } from './Tag';

const looks: Record<BookingStatus, TagLook> = {
  booked: { label: 'Booked', tint: 'plum', icon: CalendarCheck },
  in_call: { label: 'In call', tint: 'sky', icon: Video },
  completed: { label: 'Completed', tint: 'leaf', icon: CircleCheck },
  cancelled: { label: 'Cancelled', tint: 'coral', icon: CircleX },
  no_show: { label: 'Missed', tint: 'sand', icon: Clock },
};

const ended: TagLook = { label: 'Ended', tint: 'sand', icon: Clock };

export function SessionStatus({ session, now }: { session: Session; now: number }) {
  const open = session.status === 'booked' || session.status === 'in_call';
  return <Tag {...(open && isOver(session, now) ? ended : looks[session.status])} />;
}
