export * from './Licences';
