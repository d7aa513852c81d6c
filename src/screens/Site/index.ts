export * from './Site';
