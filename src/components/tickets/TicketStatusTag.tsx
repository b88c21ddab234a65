import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Tag, type TagLook } from '../ui/Tag';
import type { TicketStatus } from '../../types/tickets';

const looks: Record<TicketStatus, TagLook> = {
  open: { label: 'Open', icon: Clock, tint: 'marigold' },
  answered: { label: 'Answered', icon: MessageCircle, tint: 'leaf' },
  closed: { label: 'Closed', icon: CircleCheck, tint: 'sand' },
};

export function TicketStatusTag({ status }: { status: TicketStatus }) {
  return <Tag {...looks[status]} />;
}
