// The one source of colour, space and type.
export * from './palettes';
export * from './scheme';
export * from './tokens';
