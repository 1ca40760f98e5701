// A project's life: made, sent, moved along and revised.
export * from './newProject';
export * from './revisions';
export * from './snapshot';
export * from './status';
