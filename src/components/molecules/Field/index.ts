export * from './SearchField';
export * from './SelectField';
export * from './TextField';
