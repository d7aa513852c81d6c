export * from './Scroller';
