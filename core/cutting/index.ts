// Cutting: from a project's parts to sheet layouts, sheets to buy and a shopping list.
export { cutListOf, cutListOfItem, sheetsToBuyOf } from './cutList';
export type { CutList, CutRow, MaterialCuts, SheetsToBuy } from './cutList';
export * from './job';
export { LAYOUT_VERSION, layOut, layOutInSteps, pieceCountOf } from './layOut';
export * from './sheetGroups';
export * from './shoppingList';
