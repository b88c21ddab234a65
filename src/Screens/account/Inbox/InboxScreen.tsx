import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { PushOffer } from '../../../components/notifications/PushOffer';
import { usePushAddress } from '../../../components/notifications/usePushAddress';
import { useFresh } from '../../../components/requests/useFresh';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { allItems, List } from '../../../components/ui/List';
import { t } from '../../../locales/messages';
import { useNow, useUser } from '../../../store/hooks';
import {
  useMarkReadMutation,
  useMarkSeenMutation,
  useNotificationsInfiniteQuery,
  useUnreadQuery,
} from '../../../store/endpoints/notifications';
import type { Notification } from '../../../types/notifications';
import { NotificationCard } from './NotificationCard';

const PAGE = 30;

/** For the unread ones that are further down than the list has loaded. */
function MarkAllRead({ items }: { items: Notification[] }) {
  const [markRead, { isLoading }] = useMarkReadMutation();
  const unread = useUnreadQuery().currentData?.count ?? 0;
  const [latest] = items;
  if (!latest || unread <= items.filter(({ read }) => !read).length) return null;
  return (
    <Button
      kind="quiet"
      label={t('Mark the older ones as read')}
      busy={isLoading}
      onPress={() => markRead({ params: { id: latest.id }, body: { andEarlier: true } })}
    />
  );
}

/** Only those that are loaded count as read. What was unread keeps its mark until the screen is left. */
function useNewOnes(items: Notification[]): (item: Notification) => boolean {
  const [markSeen] = useMarkSeenMutation();
  const [seenUnread, setSeenUnread] = useState<string[]>([]);
  const arrivals = items.filter(({ id, read }) => !read && !seenUnread.includes(id));
  if (arrivals.length > 0) setSeenUnread([...seenUnread, ...arrivals.map(({ id }) => id)]);

  const unread = items
    .flatMap(({ id, read }) => (read ? [] : id))
    .slice(0, PAGE)
    .join();
  useEffect(() => {
    if (unread) void markSeen({ body: { ids: unread.split(',') } });
  }, [unread, markSeen]);

  return ({ id }) => seenUnread.includes(id);
}

export function InboxScreen() {
  const now = useNow();
  const isAdmin = useUser()?.role === 'admin';
  const canPush = Boolean(usePushAddress());
  const query = useFresh(useNotificationsInfiniteQuery({ query: { limit: PAGE } }));
  const items = query.currentData ? allItems(query.currentData) : [];
  const isNew = useNewOnes(items);

  return (
    <List
      query={query}
      items={() => items}
      keyOf={({ id }) => id}
      renderItem={(item) => <NotificationCard notification={item} isNew={isNew(item)} now={now} />}
      header={
        (canPush || query.hasNextPage) && (
          <>
            {canPush && <PushOffer />}
            {query.hasNextPage && <MarkAllRead items={items} />}
          </>
        )
      }
      empty={
        <EmptyState
          icon={Bell}
          title={t('Nothing yet')}
          message={
            isAdmin
              ? t('New applications, tickets and deletion requests will appear here.')
              : t(
                  'Reminders, new notes, changes to your sessions and replies from the school will appear here.',
                )
          }
        />
      }
    />
  );
}
