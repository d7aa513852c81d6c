export * from './ChoiceSheet';
export * from './ConfirmSheet';
export * from './ShareCard';
export * from './Sheet';
