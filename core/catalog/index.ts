// The supplier's catalog: finding a material, and how far to trust its price.
export * from './labels';
export * from './search';
export * from './staleness';
