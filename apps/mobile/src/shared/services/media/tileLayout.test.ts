import fc from 'fast-check';

import { computeTileLayout } from './tileLayout';
import type { Rectangle } from './types';

const PHONE_AREA = { width: 374, height: 620 };

function doOverlap(first: Rectangle, second: Rectangle) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

it('fills the area with one tile', () => {
  expect(computeTileLayout(PHONE_AREA, { kind: 'grid', tileCount: 1 })).toEqual([
    { x: 0, y: 0, ...PHONE_AREA },
  ]);
});

it('centres an incomplete last row', () => {
  const tiles = computeTileLayout(PHONE_AREA, { kind: 'grid', tileCount: 3 });

  expect(tiles.map((tile) => tile.x)).toEqual([0, 191, 95.5]);
});

it('keeps grid tiles inside the area and apart', () => {
  const length = fc.integer({ min: 100, max: 1400 });
  const property = fc.property(
    length,
    length,
    fc.integer({ min: 1, max: 6 }),
    (width, height, tileCount) => {
      const tiles = computeTileLayout({ width, height }, { kind: 'grid', tileCount });

      expect(tiles).toHaveLength(tileCount);
      for (const tile of tiles) {
        expect(Math.round(tile.x + tile.width)).toBeLessThanOrEqual(width);
        expect(Math.round(tile.y + tile.height)).toBeLessThanOrEqual(height);
        expect(tiles.filter((other) => doOverlap(tile, other))).toEqual([tile]);
      }
    },
  );

  fc.assert(property, { seed: 1 });
});

it('floats the second spotlight tile in the chosen corner', () => {
  const floatingCorner = { isTop: true, isStart: true };

  const [, floatingTile] = computeTileLayout(PHONE_AREA, { kind: 'spotlight', floatingCorner });

  expect(floatingTile).toMatchObject({ x: 8, y: 8 });
});
