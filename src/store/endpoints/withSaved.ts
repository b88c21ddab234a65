import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import type { Saved } from './Saved';

/** One page, in the shape that paged queries give. */
export const asPages = <Page>(page: Page | undefined) =>
  page && { pages: [page], pageParams: [null] };

/** Makes a query's hook answer from the saved copy until the server does, or when it cannot. */
export function withSaved<Hook, Argument = { params: { id: string } }>(
  useQuery: Hook,
  find: (saved: Saved, argument: Argument, failed: boolean) => unknown,
): Hook {
  function useSavedQuery(argument: Argument) {
    const query = (useQuery as (argument: Argument) => { currentData?: unknown; error?: unknown })(
      argument,
    );
    const needed = query.currentData === undefined && argument !== skipToken;
    const saved = useSelector((state: { saved: Saved }) => (needed ? state.saved : undefined));
    const failed = Boolean(query.error);
    const key = JSON.stringify(argument);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for `argument`
    const copy = useMemo(() => saved && find(saved, argument, failed), [saved, key, failed]);
    return copy === undefined ? query : { ...query, currentData: copy, data: copy };
  }
  return useSavedQuery as Hook;
}
