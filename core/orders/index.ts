// Orders of materials from the supplier.
export * from './card';
export * from './lines';
export * from './status';
export * from './testCards';
