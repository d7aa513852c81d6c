import {batchesOf} from '../batches';
import {originOf, type Item, type ItemChange, type ItemsById} from './item';

const TICKETS_PER_WRITE = 250;

// A whole step is first stored as one value, and Android cannot read back 2 MB.
const TICKETS_PER_WHOLE_STEP = 50;

export interface ImportStep extends ItemChange {
  /** Must be written wholly or not at all. */
  isWhole: boolean;
}

const sizeOf = ({put, remove}: ItemChange): number =>
  put.length + remove.length;

/** Keeps a ticket and the parts used from it in one step, so that a cut-off import miscounts no money. */
export function importSteps(
  {put, remove}: ItemChange,
  own: ItemsById,
): ImportStep[] {
  const families = new Map<string, ItemChange>();
  function familyOf(item: Item): ItemChange {
    const family = families.get(originOf(item)) ?? {put: [], remove: []};
    families.set(originOf(item), family);
    return family;
  }
  put.forEach(item => familyOf(item).put.push(item));
  remove
    .flatMap(id => own.get(id) ?? [])
    .forEach(item => familyOf(item).remove.push(item.id));

  const singles: Item[] = [];
  const wholeSteps: ImportStep[] = [];
  for (const family of families.values()) {
    const last = wholeSteps.at(-1);
    if (family.put.length === 1 && family.remove.length === 0) {
      singles.push(...family.put);
    } else if (last && sizeOf(last) < TICKETS_PER_WHOLE_STEP) {
      last.put.push(...family.put);
      last.remove.push(...family.remove);
    } else {
      wholeSteps.push({...family, isWhole: true});
    }
  }
  return [
    ...wholeSteps,
    ...batchesOf(singles, TICKETS_PER_WRITE).map(batch => ({
      put: batch,
      remove: [],
      isWhole: false,
    })),
  ];
}
