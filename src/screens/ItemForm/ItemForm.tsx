import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {Announcement, Button, KindTile} from '@components/atoms';
import {ConfirmSheet} from '@components/organisms';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import {AmountFields} from './partials/AmountFields';
import {ExpiryFields} from './partials/ExpiryFields';
import {ReturnFields} from './partials/ReturnFields';
import {WordFields} from './partials/WordFields';
import {useItemForm, type ItemFormOptions} from './useItemForm';

interface ItemFormProps extends ItemFormOptions {
  title: string;
  notice?: string;
}

export function ItemForm({
  title,
  notice,
  ...options
}: ItemFormProps): ReactNode {
  const {form, save, saveError, discardSheet, discard} = useItemForm(options);
  const {kind} = options.start;

  return (
    <Page
      leave="back"
      title={title}
      action={<KindTile kind={kind} size={40} />}
      footer={
        <>
          <Announcement text={saveError} />
          <Button label={strings.form.save} onPress={save} />
        </>
      }>
      <Announcement preset="strong" color="urgent" text={notice} />
      <FormProvider {...form}>
        <AmountFields />
        {kind === 'return_window' ? (
          <ReturnFields />
        ) : (
          <ExpiryFields kind={kind} />
        )}
        <WordFields />
      </FormProvider>
      <ConfirmSheet
        control={discardSheet}
        title={strings.form.discardTitle}
        body={strings.form.discardBody}
        confirm={{
          label: strings.form.discard,
          look: 'danger',
          onPress: discard,
        }}
        cancelLabel={strings.form.keepEditing}
      />
    </Page>
  );
}
