export * from './Placard';
