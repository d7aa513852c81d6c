export * from './Launch';
