// Revenue, project counts and popular materials for a month, a quarter or a year.
export * from './activity';
export * from './periods';
export * from './revenue';
