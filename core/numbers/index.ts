// Numbers on their way in from a keyboard and out to a reader.
export * from './months';
export * from './readNumber';
export * from './sumOf';
export * from './typedFields';
export * from './wording';
