export * from './Rescues';
