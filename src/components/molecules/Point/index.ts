export * from './Point';
