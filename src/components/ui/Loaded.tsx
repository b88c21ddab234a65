import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { t } from '../../locales/messages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { KeyboardAwareScroll } from './KeyboardAwareScroll';
import { space, useColors } from './theme';

export interface Query<Data> {
  currentData?: Data;
  error?: { code?: string; message?: string };
  isFetching: boolean;
  refetch: () => unknown;
}

/** Stands in for data that has not come: a spinner, or the reason and a way to try again. */
export function Pending({ query }: { query: Query<unknown> }) {
  const colors = useColors();
  if (!query.error) {
    return (
      <View style={{ padding: space.xxl }}>
        <ActivityIndicator aria-label={t('Loading')} size="large" color={colors.accent} />
      </View>
    );
  }
  const message = query.error.message ?? t('Please try again.');
  return (
    <View style={{ paddingHorizontal: space.lg }}>
      {query.error.code === 'not_found' ? (
        <EmptyState
          icon={SearchX}
          tint="sand"
          title={t('This is not available')}
          message={message}
        />
      ) : (
        <EmptyState icon={CloudOff} tint="sand" title={t('This did not load')} message={message}>
          <Button
            kind="secondary"
            label={t('Try again')}
            busy={query.isFetching}
            onPress={query.refetch}
          />
        </EmptyState>
      )}
    </View>
  );
}

/** What may be shown. A failed refresh keeps the old data, unless the right to see it has ended. */
export function shownData<Data>({ currentData, error }: Query<Data>): Data | undefined {
  return error?.code === 'not_found' || error?.code === 'forbidden' ? undefined : currentData;
}

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, children }: Props<Data>) {
  const data = shownData(query);
  if (data !== undefined) return children(data);
  // This may be the whole screen, where large text would push "Try again" out of reach.
  return (
    <KeyboardAwareScroll>
      <Pending query={query} />
    </KeyboardAwareScroll>
  );
}
