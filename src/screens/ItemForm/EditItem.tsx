import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {strings} from '@constants/languages';
import {draftOf} from '@domain/items/draft';
import {useLastKnown} from '@hooks/useLastKnown';
import {useAppState} from '@store/useStore';
import {useAppNavigation} from '../shared/useAppNavigation';
import {ItemForm} from './ItemForm';

export function EditItem({
  route,
}: StaticScreenProps<{itemId: string}>): ReactNode {
  const navigation = useAppNavigation();
  const locale = useAppState(state => state.locale);
  const item = useLastKnown(
    useAppState(state => state.items.get(route.params.itemId)),
  );

  return (
    item && (
      <ItemForm
        title={strings.form.editTitle}
        itemId={item.id}
        saved={item}
        start={draftOf(item, locale)}
        savedText={strings.form.saved}
        onSaved={navigation.goBack}
      />
    )
  );
}
