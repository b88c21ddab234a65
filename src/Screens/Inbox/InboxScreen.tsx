import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { allItems, List } from '../../components/List';
import { isSpentReminder } from '../../rules/reminders';
import { useNow, useUser } from '../../store/hooks';
import { useMarkReadMutation, useNotificationsInfiniteQuery } from '../../store/notifications';
import type { Notification } from '../../types/notifications';
import { PushOffer } from '../shared/notifications/PushOffer';
import { usePushAddress } from '../shared/notifications/usePushAddress';
import { useFresh } from '../shared/useFresh';
import { NotificationCard } from './NotificationCard';

/** Seeing the list reads it. What was unread keeps its mark until the screen is left. */
function useNewOnes(items: Notification[]): (item: Notification) => boolean {
  const [markRead] = useMarkReadMutation();
  const [seenUnread, setSeenUnread] = useState<string[]>([]);
  const arrivals = items.filter(({ id, read }) => !read && !seenUnread.includes(id));
  if (arrivals.length > 0) setSeenUnread([...seenUnread, ...arrivals.map(({ id }) => id)]);

  const latestUnread = items.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (latestUnread) void markRead({ params: { id: latestUnread }, body: { andEarlier: true } });
  }, [latestUnread, markRead]);

  return ({ id }) => seenUnread.includes(id);
}

export function InboxScreen() {
  const now = useNow();
  const isAdmin = useUser()?.role === 'admin';
  const canPush = Boolean(usePushAddress());
  const query = useFresh(useNotificationsInfiniteQuery({ query: { limit: 30 } }));
  const isNew = useNewOnes(query.currentData ? allItems(query.currentData) : []);

  return (
    <List
      query={query}
      items={(data) => allItems(data).filter((item) => !isSpentReminder(item, now))}
      keyOf={({ id }) => id}
      renderItem={(item) => <NotificationCard notification={item} isNew={isNew(item)} now={now} />}
      header={canPush && <PushOffer />}
      empty={
        <EmptyState
          icon={Bell}
          title="Nothing yet"
          message={
            isAdmin
              ? 'New tickets and deletion requests will appear here.'
              : 'Reminders, new notes, changes to your sessions and replies from the school will appear here.'
          }
        />
      }
    />
  );
}
