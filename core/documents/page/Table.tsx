/** @jsxImportSource preact */
// Tables, which are also the only way to set things side by side that both PDF engines follow.
import type { ComponentChildren } from 'preact';

import { A4, PAPER, type TYPE } from '../paper';
import { Para, pt, type Align } from './blocks';

export interface Column {
  /** In points, with the gap after it. Columns without one share what is left. */
  width?: number;
  align?: Align;
  /** With titles the table has a head, which repeats on each page but on iOS. */
  title?: string;
}

interface TableProps {
  columns: Column[];
  /** A cell is text, a number or other blocks. A row is never split between pages. */
  rows: ComponentChildren[][];
  /** Blocks above the column titles that stay with the first row. */
  caption?: ComponentChildren;
  /** Needed inside another table's cell. */
  width?: number;
  above?: number;
  /** Space between columns. */
  gap?: number;
  /** Space above and below each row. */
  pad?: number;
  /** Space before the first column and after the last. */
  inset?: number;
  /** A hairline under each row. */
  ruled?: boolean;
  tinted?: boolean;
  middle?: boolean;
  /** The type of the cells that are plain text. */
  variant?: keyof typeof TYPE;
}

const rule = (width: number, color: string) => ({ borderBottom: `${width}pt solid ${color}` });

export function Table(props: TableProps) {
  const { columns, rows, caption, width = A4.contentWidth, gap = 10, inset = 0 } = props;
  const { ruled, tinted, middle, variant, pad = ruled ? 4 : 0 } = props;
  if (rows.length === 0) return null;

  const taken = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
  const share = (width - taken) / columns.filter((column) => !column.width).length;
  const cellStyle = (index: number, space: number) => {
    const after = index === columns.length - 1 ? inset : gap;
    return {
      padding: `${space}pt ${after}pt ${space}pt ${index === 0 ? inset : 0}pt`,
      textAlign: columns[index]?.align,
      verticalAlign: middle ? 'middle' : 'top',
      backgroundColor: tinted ? PAPER.tint : undefined,
    };
  };
  const titled = columns.some((column) => column.title);

  return (
    <table style={{ width: pt(width), marginTop: pt(props.above) }}>
      <colgroup>
        {columns.map((column, index) => (
          <col key={index} style={{ width: pt(column.width ?? share) }} />
        ))}
      </colgroup>
      {(titled || caption) && (
        <thead>
          {caption && (
            <tr>
              <td colSpan={columns.length} style={{ padding: '0 0 4pt' }}>
                {caption}
              </td>
            </tr>
          )}
          {titled && (
            <tr style={rule(0.75, PAPER.text)}>
              {columns.map((column, index) => (
                <td key={index} style={{ ...cellStyle(index, 4), verticalAlign: 'bottom' }}>
                  <Para variant="label" tone="muted">
                    {column.title}
                  </Para>
                </td>
              ))}
            </tr>
          )}
        </thead>
      )}
      <tbody>
        {rows.map((cells, row) => (
          <tr key={row} style={ruled ? rule(0.75, PAPER.rule) : undefined}>
            {columns.map((_, index) => {
              const cell = cells[index];
              const plain = typeof cell === 'string' || typeof cell === 'number';
              return (
                <td key={index} style={cellStyle(index, pad)}>
                  {plain ? <Para variant={variant}>{cell}</Para> : cell}
                </td>
              );
            })}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
