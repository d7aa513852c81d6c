export * from './EditItem';
export * from './NewItem';
