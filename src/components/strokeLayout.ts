import type { Size } from './useLayout';

const BUNDLE_SIZE = 5;
const MIN_STROKE_HEIGHT = 16;

// Distances as fractions of the stroke height.
const STROKE_PITCH = 0.22;
const BUNDLE_PITCH = 1.25;
const ROW_PITCH = 1.3;
const LABEL_CHARACTER_WIDTH = 0.5;

/** Horizontal offsets that make neighbouring strokes lean like handwriting. */
const STROKE_LEANS = [-0.03, 0.02, -0.01, 0.03];

export interface StrokeLayout {
  /** SVG path data, with the origin at the top left of the area. */
  path: string;
  strokeHeight: number;
  /** Precedes a single bundle, such as "20×", when the bundles do not fit at a legible size. */
  bundleLabel: string | null;
}

function createBundlePath(strokeCount: number, left: number, top: number, height: number): string {
  const uprights = STROKE_LEANS.slice(0, strokeCount).map(
    (lean, index) =>
      `M${left + (0.15 + index * STROKE_PITCH) * height} ${top}l${lean * height} ${height}`,
  );
  const crossing = `M${left} ${top + 0.85 * height}l${0.96 * height} ${-0.7 * height}`;
  return uprights.join('') + (strokeCount === BUNDLE_SIZE ? crossing : '');
}

function createRowsPath(
  strokeCount: number,
  left: number,
  bundlesPerRow: number,
  height: number,
): string {
  return Array.from({ length: Math.ceil(strokeCount / BUNDLE_SIZE) }, (_, bundleIndex) =>
    createBundlePath(
      Math.min(BUNDLE_SIZE, strokeCount - bundleIndex * BUNDLE_SIZE),
      left + (bundleIndex % bundlesPerRow) * BUNDLE_PITCH * height,
      Math.floor(bundleIndex / bundlesPerRow) * ROW_PITCH * height,
      height,
    ),
  ).join('');
}

/** Lays out `strokeCount` strokes in bundles of five, as large as `area` allows. */
export function layOutStrokes(
  strokeCount: number,
  area: Size,
  maxStrokeHeight: number,
): StrokeLayout {
  const bundleCount = Math.ceil(strokeCount / BUNDLE_SIZE);
  const largestHeight = Math.max(
    MIN_STROKE_HEIGHT,
    Math.floor(Math.min(maxStrokeHeight, area.height)),
  );

  for (let strokeHeight = largestHeight; strokeHeight >= MIN_STROKE_HEIGHT; strokeHeight--) {
    const bundlesPerRow = Math.max(
      1,
      Math.floor((area.width / strokeHeight - 1) / BUNDLE_PITCH) + 1,
    );
    const rowCount = Math.max(1, Math.floor((area.height / strokeHeight - 1) / ROW_PITCH) + 1);
    if (bundlesPerRow * rowCount >= bundleCount) {
      return {
        path: createRowsPath(strokeCount, 0, bundlesPerRow, strokeHeight),
        strokeHeight,
        bundleLabel: null,
      };
    }
  }

  const bundleLabel = `${Math.floor(strokeCount / BUNDLE_SIZE)}×`;
  const labelWidth = (bundleLabel.length + 0.4) * LABEL_CHARACTER_WIDTH;
  const strokeHeight = Math.min(largestHeight, area.width / (labelWidth + 2 * BUNDLE_PITCH));
  const drawnCount = BUNDLE_SIZE + (strokeCount % BUNDLE_SIZE);
  return {
    path: createRowsPath(drawnCount, labelWidth * strokeHeight, 2, strokeHeight),
    strokeHeight,
    bundleLabel,
  };
}
