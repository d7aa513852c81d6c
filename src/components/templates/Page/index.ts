export * from './Page';
export * from './styles';
