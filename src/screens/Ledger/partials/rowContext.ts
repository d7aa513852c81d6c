import {createContext} from 'react';
import type {Item} from '@domain/items/item';

export interface RowFacts {
  item: Item;
  onOpen(item: Item): void;
  /** `name` is that of a swipe action. */
  onAction(name: string, item: Item): void;
}

/** Carries a row's ticket past its swipe frame, which is too costly to render again for each one. */
export const RowContext = createContext<RowFacts | null>(null);
