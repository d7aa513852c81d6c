export * from './Themed';
