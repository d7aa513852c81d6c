export * from './Perforation';
