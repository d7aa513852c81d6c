import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {v4 as randomId} from 'uuid';
import {strings} from '@constants/languages';
import type {Draft} from '@domain/items/draft';
import {newDraft} from '@domain/items/presets';
import {useAppState} from '@store/useStore';
import {useAppNavigation} from '../shared/useAppNavigation';
import {ItemForm} from './ItemForm';

export type NewItemParams = {
  known: Partial<Draft> & Pick<Draft, 'kind'>;
  notice?: string;
};

export function NewItem({route}: StaticScreenProps<NewItemParams>): ReactNode {
  const {known, notice} = route.params;
  const navigation = useAppNavigation();
  const currency = useAppState(state => state.deviceCurrency);
  const [itemId] = useState(() => randomId());
  const {name} = strings.kinds[known.kind];

  return (
    <ItemForm
      title={name}
      notice={notice}
      itemId={itemId}
      start={newDraft({
        currency,
        title: known.kind === 'other' ? '' : name,
        ...known,
      })}
      savedText={strings.form.added}
      onSaved={() => navigation.popTo('Tabs', {screen: 'Ledger'})}
    />
  );
}
