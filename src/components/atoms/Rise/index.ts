export * from './Rise';
