// Costing: from parts and prices to what the client pays.
export * from './costItem';
export { catalogCurrency, conversionOf } from './prices';
export { allProblems, blocksSend, canBeSent } from './projectProblems';
export * from './settleItem';
export * from './sheets';
export * from './totalProject';
