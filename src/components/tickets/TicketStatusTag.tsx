import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { msg, t, type Message } from '../../locales/messages';
import type { TicketStatus } from '../../types/tickets';
import { Tag, type TagLook } from '../ui/Tag';

const looks: Record<TicketStatus, TagLook<Message>> = {
  open: { label: msg('Open'), icon: Clock, tint: 'marigold' },
  answered: { label: msg('Answered'), icon: MessageCircle, tint: 'leaf' },
  closed: { label: msg('Closed'), icon: CircleCheck, tint: 'sand' },
};

export function TicketStatusTag({ status }: { status: TicketStatus }) {
  return <Tag {...looks[status]} label={t(looks[status].label)} />;
}
