export * from './Page';
export * from './Themed';
