import type { Rectangle, Size } from './types';

const GAP = 8;
const FLOATING_TILE_WIDTH_RATIO = 0.28;
const FLOATING_TILE_ASPECT_RATIO = 3 / 4;
const PREFERRED_ASPECT_RATIO = 0.85;

export interface Corner {
  isTop: boolean;
  isStart: boolean;
}

export type TileArrangement =
  | { kind: 'grid'; tileCount: number }
  /** One tile fills the area and a second floats in a corner. */
  | { kind: 'spotlight'; floatingCorner: Corner };

export function computeTileLayout(area: Size, arrangement: TileArrangement): Rectangle[] {
  return arrangement.kind === 'grid'
    ? computeGrid(area, arrangement.tileCount)
    : [...computeGrid(area, 1), computeFloatingTile(area, arrangement.floatingCorner)];
}

function computeGrid(area: Size, tileCount: number): Rectangle[] {
  const columnCount = selectColumnCount(area, tileCount);
  const { width, height } = computeCellSize(area, tileCount, columnCount);
  return Array.from({ length: tileCount }, (_, index) => {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, tileCount - row * columnCount);
    const centredColumn = (index % columnCount) + (columnCount - rowLength) / 2;
    return { x: centredColumn * (width + GAP), y: row * (height + GAP), width, height };
  });
}

function selectColumnCount(area: Size, tileCount: number): number {
  const getDistortion = (columnCount: number): number => {
    const { width, height } = computeCellSize(area, tileCount, columnCount);
    return Math.abs(Math.log(width / height / PREFERRED_ASPECT_RATIO));
  };
  let bestCount = 1;
  for (let count = 2; count <= tileCount; count += 1) {
    if (getDistortion(count) < getDistortion(bestCount)) bestCount = count;
  }
  return bestCount;
}

function computeCellSize(area: Size, tileCount: number, columnCount: number): Size {
  const rowCount = Math.ceil(tileCount / columnCount);
  return {
    width: (area.width - GAP * (columnCount - 1)) / columnCount,
    height: (area.height - GAP * (rowCount - 1)) / rowCount,
  };
}

function computeFloatingTile(area: Size, corner: Corner): Rectangle {
  const width = Math.min(area.width, area.height) * FLOATING_TILE_WIDTH_RATIO;
  const height = width / FLOATING_TILE_ASPECT_RATIO;
  return {
    x: corner.isStart ? GAP : area.width - width - GAP,
    y: corner.isTop ? GAP : area.height - height - GAP,
    width,
    height,
  };
}
