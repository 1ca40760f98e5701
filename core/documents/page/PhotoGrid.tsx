/** @jsxImportSource preact */
// Photos side by side. Each row is scaled to one height, so that nothing is cropped off a piece.
import { toByteArray } from 'base64-js';
import { imageDimensionsFromData } from 'image-dimensions';

import { A4 } from '../paper';
import { Picture } from './blocks';
import { Table } from './Table';

const GAP = 10;
const TALLEST_ROW = 290;
/** A picture's size stands near its start, after at most one block of camera data. */
const HEAD_CHARACTERS = 96_000;

interface Props {
  /** Data URIs. */
  photos: readonly string[];
  above?: number;
  /** The most that a row may be high, in points. */
  tallest?: number;
  abreast?: number;
}

function aspectOf(dataUri: string): number {
  const start = dataUri.indexOf(',') + 1;
  const size = imageDimensionsFromData(toByteArray(dataUri.slice(start, start + HEAD_CHARACTERS)));
  return size ? size.width / size.height : 1;
}

function PhotoRow({ photos, above, tallest = TALLEST_ROW }: Props) {
  const aspects = photos.map(aspectOf);
  const room = A4.contentWidth - GAP * (photos.length - 1);
  const height = Math.min(tallest, room / aspects.reduce((sum, aspect) => sum + aspect));
  const widths = aspects.map((aspect) => aspect * height);
  return (
    <Table
      above={above}
      gap={GAP}
      pad={GAP / 2}
      columns={widths.map((width, index) =>
        index < photos.length - 1 ? { width: width + GAP } : {},
      )}
      rows={[
        photos.map((src, index) => (
          <Picture key={index} src={src} width={widths[index]!} height={height} cover />
        )),
      ]}
    />
  );
}

export function PhotoGrid({ photos, above, tallest, abreast = 2 }: Props) {
  const starts = photos.flatMap((_, index) => (index % abreast === 0 ? index : []));
  return (
    <>
      {starts.map((start) => (
        <PhotoRow
          key={start}
          photos={photos.slice(start, start + abreast)}
          above={start ? 0 : above}
          tallest={tallest}
        />
      ))}
    </>
  );
}
