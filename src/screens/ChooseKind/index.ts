export * from './ChooseKind';
