export * from './Unclaimed';
