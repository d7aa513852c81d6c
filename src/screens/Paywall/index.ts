export * from './Paywall';
