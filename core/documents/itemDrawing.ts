// The front drawing of an item, for the screen and for print, from the geometry its parts come from.
import { carcassOf, type Box, type Carcass } from '../detailing';
import type { Catalog, Item } from '../records';
import { tenth, type Drawing, type PathShape } from './drawing';
import { dimensionMargins, dimensionShapes } from './item/dimensions';
import * as fit from './item/fittings';
import { viewOf, type Area, type View } from './item/view';

export interface DrawingBox {
  /** In points. Lines and lettering are sized for the box, so show the drawing at about this size. */
  width: number;
  height: number;
  /** False for a thumbnail. */
  dimensions?: boolean;
}

const TALL_DOOR_MM = 1200;
const EDGE = 1.5;
/** With more shelves than this, the openings are too small for their depth to show. */
const MOST_RECESSES = 40;

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

function joined<T>(things: readonly T[], pathOf: (thing: T) => string): string {
  let d = '';
  for (let index = 0; index < things.length; index++) d += pathOf(things[index]!);
  return d;
}

/** The clear spaces between boards, bay by bay. Shelves come in that order, from the top down. */
function openingsOf(item: Item, carcass: Carcass, shelves: Area[], view: View): Area[] {
  const first = carcass.boards[0];
  const thicknessMm = first ? Math.min(first.widthMm, first.heightMm) : 0;
  const { bays } = carcass.counts;
  const pitchMm = item.widthMm / bays;
  const openings: Area[] = [];
  let next = 0;
  for (let bay = 0; bay < bays; bay++) {
    const xMm = bay * pitchMm + thicknessMm / (bay === 0 ? 1 : 2);
    const rightMm = (bay + 1) * pitchMm - thicknessMm / (bay === bays - 1 ? 1 : 2);
    const heightMm = item.heightMm - 2 * thicknessMm;
    const inside = view.place({ xMm, yMm: thicknessMm, widthMm: rightMm - xMm, heightMm });
    const { x, width } = inside;
    let y = inside.y;
    for (; next < shelves.length && carcass.shelves[next]!.xMm < rightMm; next++) {
      const shelf = shelves[next]!;
      openings.push({ x, y, width, height: shelf.y - y });
      y = shelf.y + shelf.height;
    }
    openings.push({ x, y, width, height: inside.y + inside.height - y });
  }
  return openings;
}

/** Behind doors, shelves that are level in neighbouring bays are one line. */
function shelfRuns(item: Item, { shelves, counts }: Carcass): Box[] {
  const runs: Box[] = [];
  const lastAt = new Map<number, Box>();
  for (const shelf of shelves) {
    const run = lastAt.get(shelf.yMm);
    if (run && shelf.xMm - run.xMm - run.widthMm < item.widthMm / counts.bays) {
      run.widthMm = shelf.xMm + shelf.widthMm - run.xMm;
    } else {
      const started = { ...shelf };
      runs.push(started);
      lastAt.set(shelf.yMm, started);
    }
  }
  return runs;
}

function shellShapes({ face, depth }: View, pen: number): PathShape[] {
  const [across, down, x, y] = [face.width, face.height, depth.x, depth.y].map(tenth);
  const corner = `M${tenth(face.x + face.width)} ${tenth(face.y)}`;
  const line = { kind: 'path', stroke: 'outline', strokeWidth: pen } as const;
  return [
    { ...line, fill: 'board', d: `${corner}l${x} -${y}h-${across}l-${x} ${y}z` },
    { ...line, fill: 'shade', d: `${corner}l${x} -${y}v${down}l-${x} ${y}z${fit.areaPath(face)}` },
  ];
}

/** What is inside lies under the fronts, or is dashed over them when there are doors. */
function insideShapes(
  item: Item,
  carcass: Carcass,
  view: View,
  pen: number,
): Record<'under' | 'over', PathShape[]> {
  const rails = carcass.rails.map(view.place);
  const boards = joined(carcass.boards.map(view.place), fit.areaPath);
  const floor = view.face.y + view.face.height;
  const hanging = joined(
    rails,
    (rail) => fit.centreLine(rail) + fit.hangerOn(rail, floor - rail.y),
  );
  const thin = { kind: 'path', stroke: 'guide', strokeWidth: pen * 0.6 } as const;
  const wood = { ...thin, stroke: 'outline', fill: 'board' } as const;

  if (carcass.doors.length > 0) {
    const d = joined(shelfRuns(item, carcass).map(view.place), fit.centreLine) + hanging;
    return {
      under: [{ ...wood, d: boards }],
      over: [{ ...thin, d, stroke: 'label', dashed: true }],
    };
  }
  const shelves = carcass.shelves.map(view.place);
  const openings = shelves.length > MOST_RECESSES ? [] : openingsOf(item, carcass, shelves, view);
  const recesses = openings.map((opening) => fit.recessOf(opening, view.depth));
  const under: PathShape[] = [
    { ...thin, d: joined(recesses, ({ back, corner }) => back + corner), fill: 'hollow' },
    { ...thin, d: hanging, stroke: 'outline', strokeWidth: pen },
    { ...wood, d: boards + joined(shelves, fit.areaPath) },
  ];
  return { under, over: [] };
}

function frontShapes(carcass: Carcass, view: View, pen: number) {
  const { bays, drawersPerBay } = carcass.counts;
  const drawers = carcass.drawerFronts.slice(0, drawersPerBay).map(view.place);
  const inEachBay = (pathOf: (drawer: Area) => string) =>
    fit.repeatAcross(drawers.map(pathOf).filter(Boolean), bays, view.face.width / bays);
  let faces = inEachBay(fit.areaPath);
  let handles = inEachBay((drawer) => fit.drawerHandle(drawer, pen));
  let marks = '';
  for (const door of carcass.doors) {
    const area = view.place(door);
    faces += fit.areaPath(area);
    marks += fit.openingMark(area, door.hinge);
    handles += fit.doorHandle(area, door.hinge, door.heightMm > TALL_DOOR_MM, pen);
  }
  return {
    faces: { kind: 'path', d: faces, fill: 'front', stroke: 'outline', strokeWidth: pen },
    marks: { kind: 'path', d: marks, stroke: 'guide', strokeWidth: pen * 0.45 },
    handles: { kind: 'path', d: handles, stroke: 'accent', strokeWidth: pen * 1.9 },
  } satisfies Record<string, PathShape>;
}

export function drawItem(item: Item, catalog: Catalog, box: DrawingBox): Drawing {
  const { width, height, dimensions = true } = box;
  const smaller = Math.min(width, height);
  const lettering = tenth(clamp(smaller / 14, 7, 12));
  const pen = tenth(clamp(smaller / 170, 0.6, 1));
  const { left, right, bottom } = dimensionMargins(dimensions ? lettering : 0);
  const room = {
    x: EDGE + left,
    y: EDGE,
    width: width - 2 * EDGE - left - right,
    height: height - 2 * EDGE - bottom,
  };
  const view = viewOf(item, room, dimensions ? lettering * 2 : smaller / 7);
  const carcass = carcassOf(item, catalog);
  const inside = insideShapes(item, carcass, view, pen);
  const { faces, marks, handles } = frontShapes(carcass, view, pen);

  const paths = [
    ...shellShapes(view, pen),
    ...inside.under,
    faces,
    ...(dimensions ? [marks, ...inside.over] : []),
    handles,
  ].filter((shape) => shape.d);
  const measures = dimensions ? dimensionShapes(item, view, lettering) : [];
  return { width, height, shapes: [...paths, ...measures] };
}
