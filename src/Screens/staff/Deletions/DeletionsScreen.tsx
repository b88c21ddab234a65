import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SearchField } from '../../../components/ui/form/SearchField';
import { List } from '../../../components/ui/List';
import { Notice } from '../../../components/ui/Notice';
import { t } from '../../../locales/messages';
import {
  useCompleteChildDeletionMutation,
  useCompleteDeletionMutation,
} from '../../../store/endpoints/deletion';
import { useNow } from '../../../store/hooks';
import { DELETION_DAYS } from '../../../types/deletion';
import { RequestCard } from './RequestCard';
import { useRequests, type DeletionRequest } from './useRequests';

export function DeletionsScreen() {
  const [search, setSearch] = useState('');
  const requests = useRequests(search);
  const [eraseAccount, accountErasure] = useCompleteDeletionMutation();
  const [eraseChild, childErasure] = useCompleteChildDeletionMutation();
  const [chosen, setChosen] = useState<DeletionRequest>();
  const { error, isLoading, isSuccess } =
    chosen?.subject === 'child' ? childErasure : accountErasure;
  const confirm = useConfirm();
  const now = useNow();

  async function askAndComplete(request: DeletionRequest): Promise<void> {
    const { id, subject, name, consequence } = request;
    const sure = await confirm({
      title: t('Delete {name}’s data?', { name }),
      message: [consequence, t('It cannot be undone.')].join('\n\n'),
      yes: t('Delete for good'),
      no: t('Not now'),
    });
    if (!sure) return;
    setChosen(request);
    await (subject === 'child'
      ? eraseChild({ params: { id } })
      : eraseAccount({ params: { userId: id } }));
  }

  const outcome =
    chosen && isSuccess ? (
      <Notice kind="success" message={t('{name}’s data is deleted.', { name: chosen.name })} />
    ) : (
      error && (
        <Notice
          kind="error"
          message={
            error.code === 'not_found'
              ? t('That request was withdrawn or is already completed.')
              : error.message
          }
        />
      )
    );

  return (
    <List
      query={requests}
      items={(data) => data}
      keyOf={({ id }) => id}
      header={<SearchField label={t('Search by name or email')} onSearch={setSearch} />}
      renderItem={(request) => (
        <RequestCard
          request={request}
          now={now}
          busy={isLoading && chosen?.id === request.id}
          onComplete={() => askAndComplete(request)}
        />
      )}
      search={search}
      empty={
        <EmptyState
          icon={CircleCheck}
          tint="leaf"
          title={t('No deletion requests')}
          message={t(
            'When someone asks, you have {days, plural, one {# day} other {# days}} to complete it here.',
            { days: DELETION_DAYS },
          )}
        />
      }
      footer={outcome}
    />
  );
}
