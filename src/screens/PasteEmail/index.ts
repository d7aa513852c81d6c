export * from './PasteEmail';
