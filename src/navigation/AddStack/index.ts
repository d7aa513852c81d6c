export * from './AddStack';
