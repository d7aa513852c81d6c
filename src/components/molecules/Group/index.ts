export * from './Group';
