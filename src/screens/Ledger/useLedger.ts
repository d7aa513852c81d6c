import {useDeferredValue, useMemo, useState} from 'react';
import type {Item} from '@domain/items/item';
import {searchItems} from '@domain/items/search';
import {useAndroidBack} from '@hooks/useAndroidBack';
import {selectLedger} from '@store/selectors';
import {useAppState} from '@store/useStore';

interface LedgerView {
  rows: readonly Item[];
  isEmpty: boolean;
  sought: string;
  /** Null while the search field is closed. */
  query: string | null;
  setQuery(query: string | null): void;
}

export function useLedger(): LedgerView {
  const {items} = useAppState(selectLedger);
  const [query, setQuery] = useState<string | null>(null);
  const [count, setCount] = useState(items.length);
  if (count !== items.length) {
    setCount(items.length);
    // A search left open must not hide a ticket that was just added.
    if (items.length > count || items.length === 0) {
      setQuery(null);
    }
  }

  useAndroidBack(query !== null, () => setQuery(null));

  const sought = useDeferredValue(query ?? '');
  const rows = useMemo(() => searchItems(items, sought), [items, sought]);
  return {rows, isEmpty: items.length === 0, sought, query, setQuery};
}
