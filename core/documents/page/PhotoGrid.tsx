/** @jsxImportSource preact */
// Photos two abreast, cropped to one shape so that the rows line up.
import type { ComponentChildren } from 'preact';

import { A4 } from '../paper';
import { Picture } from './blocks';
import { Table } from './Table';

const GAP = 10;
const WIDTH = (A4.contentWidth - GAP) / 2;

interface Props {
  /** Data URIs. */
  photos: readonly string[];
  above?: number;
}

export function PhotoGrid({ photos, above }: Props) {
  const rows: ComponentChildren[][] = [];
  photos.forEach((src, index) => {
    (rows[Math.floor(index / 2)] ??= []).push(
      <Picture src={src} width={WIDTH} height={WIDTH * 0.875} cover />,
    );
  });
  return (
    <Table
      columns={[{ width: WIDTH + GAP }, {}]}
      rows={rows}
      gap={GAP}
      pad={GAP / 2}
      above={above}
    />
  );
}
