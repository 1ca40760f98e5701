// The one definition of each record, for the app and the server.
export * from './deletion';
export * from './estimate';
export * from './fields';
export * from './ids';
export * from './item';
export * from './limits';
export * from './material';
export * from './order';
export * from './profile';
export * from './project';
export * from './proposal';
export * from './resources';
export * from './rows';
