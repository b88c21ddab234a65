import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { daysLeftLabel } from '../../../components/account/deletionWording';
import { Card } from '../../../components/ui/Card';
import type { TagLook } from '../../../components/ui/Tag';
import { t } from '../../../locales/messages';
import { useNow } from '../../../store/hooks';
import type { Overview } from '../../../types/staff';
import { Destination } from './Destination';

const tag = (label: string): TagLook => ({ label, tint: 'marigold' });

export function Queues({ overview }: { overview: Overview }) {
  const now = useNow();
  const { pendingTherapists, openTickets, deletions, firstDeletionRequestedAt } = overview;

  function deletionTags(firstRequestedAt: string): TagLook[] {
    const timeLeft = daysLeftLabel(firstRequestedAt, now);
    const label = deletions > 1 ? t('Most urgent: {timeLeft}', { timeLeft }) : timeLeft;
    return [
      tag(t('{count, plural, one {# request} other {# requests}}', { count: deletions })),
      { label, tint: 'coral' },
    ];
  }

  return (
    <Card>
      <Destination
        screen="ReviewTherapists"
        icon={UsersRound}
        tint="sky"
        title={t('Therapists')}
        detail={t('Nobody to review')}
        waiting={
          pendingTherapists > 0
            ? [tag(t('{count, plural, other {# to review}}', { count: pendingTherapists }))]
            : []
        }
      />
      <Destination
        screen="SupportQueue"
        icon={MessagesSquare}
        tint="marigold"
        title={t('Support')}
        detail={t('No open tickets')}
        waiting={
          openTickets > 0
            ? [
                tag(
                  t('{count, plural, one {# open ticket} other {# open tickets}}', {
                    count: openTickets,
                  }),
                ),
              ]
            : []
        }
      />
      <Destination
        screen="Deletions"
        icon={UserRoundX}
        tint="coral"
        title={t('Data deletion')}
        detail={t('No requests')}
        waiting={firstDeletionRequestedAt ? deletionTags(firstDeletionRequestedAt) : []}
      />
    </Card>
  );
}
