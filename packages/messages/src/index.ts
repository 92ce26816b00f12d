export * from './amounts';
export * from './format';
export * from './problems';
export * from './translate';
