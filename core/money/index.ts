// Money is integer minor units; on the way to a total it is an exact fraction of them.
export * from './currencies';
export * from './exact';
