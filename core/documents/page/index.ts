// The pieces that documents are set from. Text given to any of them is escaped.
export { Block, Para, Picture } from './blocks';
export { Figure } from './Figure';
export { documentHtml, shortened } from './frame';
export { Letterhead } from './Letterhead';
export { PhotoGrid } from './PhotoGrid';
export { Table, type Column } from './Table';
