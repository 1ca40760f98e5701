// Turns a document's HTML into pdfmake's content. html-to-pdfmake builds the tree; the hooks here
// carry over what it drops: padding, column widths, table heads, page breaks and picture sizes.
import htmlToPdfmake, { type Node } from 'html-to-pdfmake';

import { canSet } from '@core/documents/glyphs';
import { A4, FAMILIES } from '@core/documents/paper';

import { paintText, type Lettering } from './paintText';

const points = (length: string) => parseFloat(length) || 0;

function hex(cssColor: string): string {
  const channels = (cssColor.match(/\d+/g) ?? []).slice(0, 3);
  return `#${channels.map((value) => Number(value).toString(16).padStart(2, '0')).join('')}`;
}

const columnWidths = (table: Element) =>
  [...table.querySelectorAll<HTMLElement>(':scope > colgroup > col')].map((column) =>
    points(column.style.width),
  );

/** The width that text has to wrap in. */
function roomFor(element: HTMLElement): number {
  const cell = element.closest('td');
  if (!cell) return A4.contentWidth;
  const spanned = columnWidths(cell.closest('table')!).splice(cell.cellIndex, cell.colSpan);
  const padding = points(cell.style.paddingLeft) + points(cell.style.paddingRight);
  return spanned.reduce((sum, width) => sum + width, -padding);
}

/** pdfmake has no fallback fonts, so text that ours lack is painted with the browser's. */
export function paragraphNode(text: string, lettering: Lettering, width: number): Node {
  if (!canSet(text, 'body')) return paintText(text, lettering, width);
  return {
    text,
    font: canSet(text, 'display') ? lettering.family : FAMILIES.body,
    fontSize: lettering.size,
    bold: lettering.bold,
    lineHeight: lettering.leading / lettering.size,
    lineHeightMode: 'css',
    characterSpacing: lettering.spacing,
    color: lettering.color,
    alignment: lettering.align,
  };
}

function paragraph(element: HTMLElement): Node {
  const { style } = element;
  const lettering = {
    family: style.fontFamily.split(',')[0]!,
    size: points(style.fontSize),
    leading: points(style.lineHeight),
    bold: style.fontWeight === 'bold',
    spacing: points(style.letterSpacing),
    color: hex(style.color),
    align: style.textAlign || element.closest('td')?.style.textAlign || 'left',
  };
  return {
    ...paragraphNode(element.textContent, lettering, roomFor(element)),
    nodeName: 'P',
    margin: [0, points(style.marginTop), 0, 0],
  };
}

function block({ style }: HTMLElement, node: Node): Node {
  return {
    nodeName: 'DIV',
    stack: node.stack ?? [],
    margin: [0, points(style.marginTop), 0, 0],
    unbreakable: style.breakInside === 'avoid',
    pageBreak: style.breakBefore === 'page' ? 'before' : undefined,
  };
}

function picture({ style }: HTMLElement, { image }: Node): Node {
  const box =
    style.objectFit === 'cover'
      ? { cover: { width: points(style.width), height: points(style.height) } }
      : { fit: [points(style.maxWidth), points(style.maxHeight)] };
  return { nodeName: 'IMG', image, ...box };
}

function cell({ style }: HTMLElement, node: Node): Node {
  const { paddingLeft, paddingTop, paddingRight, paddingBottom } = style;
  return {
    stack: node.stack ?? [],
    colSpan: node.colSpan,
    margin: [paddingLeft, paddingTop, paddingRight, paddingBottom].map(points),
    alignment: style.textAlign || 'left',
    verticalAlignment: style.verticalAlign || undefined,
    fillColor: style.backgroundColor ? hex(style.backgroundColor) : undefined,
  };
}

function table(element: HTMLElement, node: Node): Node {
  const { rows, tHead, style } = element as HTMLTableElement;
  const rules = [...rows].map((row) => row.style);
  const headerRows = tHead?.rows.length ?? 0;
  const none = () => 0;
  return {
    nodeName: 'TABLE',
    margin: [0, points(style.marginTop), 0, 0],
    table: {
      body: node.table.body,
      widths: columnWidths(element),
      headerRows,
      keepWithHeaderRows: headerRows && 1,
      dontBreakRows: true,
    },
    layout: {
      hLineWidth: (line: number) => points(rules[line - 1]?.borderBottomWidth ?? ''),
      hLineColor: (line: number) => hex(rules[line - 1]?.borderBottomColor || '0 0 0'),
      vLineWidth: none,
      paddingLeft: none,
      paddingRight: none,
      paddingTop: none,
      paddingBottom: none,
    },
  };
}

const HOOKS: Record<string, (element: HTMLElement, node: Node) => Node> = {
  P: paragraph,
  DIV: block,
  IMG: picture,
  TD: cell,
  TABLE: table,
};

export function contentOf(html: string) {
  return htmlToPdfmake(html, {
    removeTagClasses: true,
    customTag: ({ element, ret }) => HOOKS[element.nodeName]?.(element, ret) ?? ret,
  });
}
