import type {NewItemParams} from '@screens/ItemForm';

export type AddRoutes = {
  ChooseKind: undefined;
  PasteEmail: undefined;
  NewItem: NewItemParams;
};
