import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {strings} from '@constants/languages';
import type {Draft} from '@domain/items/draft';
import type {Item} from '@domain/items/item';
import {useSheet, type SheetControl} from '@hooks/useSheet';
import {useTask} from '@hooks/useTask';
import {useShowToast} from '@hooks/useToast';
import {useServices} from '@services/services';
import {useActions, useAppState} from '@store/useStore';
import {useAppNavigation} from '../shared/useAppNavigation';
import {resolveDraft} from './resolveDraft';

export interface ItemFormOptions {
  itemId: string;
  saved?: Item;
  start: Draft;
  savedText: string;
  onSaved(): void;
}

interface ItemFormState {
  form: UseFormReturn<Draft>;
  save(): void;
  saveError: string | null;
  discardSheet: SheetControl<NavigationAction>;
  discard(): void;
}

export function useItemForm({
  itemId,
  saved,
  start,
  savedText,
  onSaved,
}: ItemFormOptions): ItemFormState {
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const {saveItem} = useActions();
  const showToast = useShowToast();
  const locale = useAppState(state => state.locale);
  const discardSheet = useSheet<NavigationAction>();
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSaved = useRef(false);
  const form = useForm<Draft>({
    // Untouched fields follow the ticket, which a tapped reminder lets the holder change meanwhile.
    values: start,
    resetOptions: {keepDirtyValues: true},
    resolver: resolveDraft(() => ({today: clock.today(), locale, saved})),
  });

  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;
  usePreventRemove(hasChanges, ({data: {action}}) => {
    Keyboard.dismiss();
    return isSaved.current
      ? navigation.dispatch(action)
      : discardSheet.open(action);
  });

  async function submit(draft: Draft): Promise<unknown> {
    setSaveError(null);
    const outcome = await saveItem(itemId, draft);
    if (outcome.ok) {
      isSaved.current = true;
      showToast({text: savedText});
      return onSaved();
    }
    switch (outcome.problem) {
      case 'limit':
        Keyboard.dismiss();
        return navigation.navigate('Paywall');
      case 'invalid':
        return form.trigger();
      case 'gone':
        return setSaveError(strings.form.gone);
      case 'notSaved':
        return setSaveError(strings.common.notSaved);
    }
  }

  const [save] = useTask(
    async () => isSaved.current || form.handleSubmit(submit)(),
  );

  function discard(): void {
    const leaving = discardSheet.subject;
    discardSheet.closeThen(() => leaving && navigation.dispatch(leaving));
  }

  return {form, save, saveError, discardSheet, discard};
}
