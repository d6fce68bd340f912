import { layOutStrokes } from '../../src/components/strokeLayout';

const AREA = { width: 140, height: 60 };

/** Each stroke is one "M x y l dx dy" segment of the path. */
const parseStrokes = (path) =>
  [...path.matchAll(/M(\S+) ([^l]+)l(\S+) ([^M]+)/g)].map((match) => {
    const [x, y, dx, dy] = match.slice(1).map(Number);
    return {
      right: Math.max(x, x + dx),
      bottom: Math.max(y, y + dy),
      isCrossing: dx > Math.abs(dy),
    };
  });

it.each([0, 1, 4, 5, 6, 23])('draws %i strokes', (strokeCount) => {
  expect(parseStrokes(layOutStrokes(strokeCount, AREA, 40).path)).toHaveLength(strokeCount);
});

it('draws every fifth stroke across its bundle', () => {
  const strokes = parseStrokes(layOutStrokes(11, AREA, 40).path);

  expect(strokes.flatMap(({ isCrossing }, index) => (isCrossing ? [index] : []))).toEqual([4, 9]);
});

it('uses maxStrokeHeight while the bundles fit', () => {
  expect(layOutStrokes(5, AREA, 40)).toMatchObject({ strokeHeight: 40, bundleLabel: null });
});

it('replaces bundles that do not fit by a count, one bundle and the remainder', () => {
  const { bundleLabel, path } = layOutStrokes(202, AREA, 40);

  expect(bundleLabel).toBe('40×');
  expect(parseStrokes(path)).toHaveLength(7);
});

it('stays legible and inside the area for up to 200 strokes', () => {
  for (let strokeCount = 1; strokeCount <= 200; strokeCount++) {
    const { path, strokeHeight } = layOutStrokes(strokeCount, AREA, 40);
    const strokes = parseStrokes(path);

    expect(strokeHeight).toBeGreaterThanOrEqual(16);
    expect(Math.max(...strokes.map(({ right }) => right))).toBeLessThanOrEqual(AREA.width);
    expect(Math.max(...strokes.map(({ bottom }) => bottom))).toBeLessThanOrEqual(AREA.height);
  }
});
