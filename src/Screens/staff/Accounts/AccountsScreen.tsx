import { useState } from 'react';
import { AccountSummary } from '../../../components/account/AccountSummary';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useFresh } from '../../../components/requests/useFresh';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { SearchField } from '../../../components/ui/form/SearchField';
import { LinkRow } from '../../../components/ui/LinkRow';
import { allItems, List } from '../../../components/ui/List';
import { t } from '../../../locales/messages';
import { useAccountsInfiniteQuery } from '../../../store/endpoints/staff';

export function AccountsScreen() {
  const navigator = useNavigator();
  const [search, setSearch] = useState('');
  return (
    <List
      query={useFresh(useAccountsInfiniteQuery({ query: { search, limit: 30 } }))}
      items={(data) => allItems(data)}
      keyOf={({ id }) => id}
      header={<SearchField label={t('Search by name or email')} onSearch={setSearch} />}
      renderItem={(account) => (
        <Card>
          <LinkRow
            picture={<Avatar name={account.displayName} size={44} />}
            onPress={() => navigator.navigate('Account', { id: account.id })}
          >
            <AccountSummary account={account} />
          </LinkRow>
        </Card>
      )}
    />
  );
}
