import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { LinkDialog } from '../../../components/account/LinkDialog';
import { useFresh } from '../../../components/requests/useFresh';
import { Button } from '../../../components/ui/Button';
import { SearchField } from '../../../components/ui/form/SearchField';
import { allItems, List } from '../../../components/ui/List';
import { Notice } from '../../../components/ui/Notice';
import { t } from '../../../locales/messages';
import { useAccountsInfiniteQuery, useInviteAdminMutation } from '../../../store/endpoints/staff';
import { AdminCard } from './AdminCard';

export function AdminsScreen() {
  const [search, setSearch] = useState('');
  const [invite, { data: link, error, isLoading, reset }] = useInviteAdminMutation();

  return (
    <List
      query={useFresh(useAccountsInfiniteQuery({ query: { role: 'admin', search, limit: 30 } }))}
      items={(data) => allItems(data)}
      keyOf={({ id }) => id}
      header={<SearchField label={t('Search by name or email')} onSearch={setSearch} />}
      renderItem={(admin) => <AdminCard admin={admin} />}
      footer={
        <>
          <Notice kind="error" message={error?.message} />
          <Button
            icon={UserRoundPlus}
            label={t('Invite an admin')}
            busy={isLoading}
            onPress={invite}
          />
          {link && (
            <LinkDialog
              title={t('Invitation link')}
              advice={t(
                'Whoever opens this can create an admin account, so give it to your colleague only.',
              )}
              link={link}
              onClose={reset}
            />
          )}
        </>
      }
    />
  );
}
