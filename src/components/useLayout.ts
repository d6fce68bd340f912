import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

const MIN_TABLET_SIZE = 600;
const MIN_TWO_PANE_WIDTH = 560;
const MIN_REGULAR_HEIGHT = 700;

export interface Size {
  width: number;
  height: number;
}

interface WindowLayout {
  isTablet: boolean;
  /** Wider than high, and wide enough for two panes. */
  isLandscape: boolean;
  /** A small phone, or any phone on its side. */
  isCompact: boolean;
  /** A phone on its side. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIZE;
  const isLandscape = width > height && width >= MIN_TWO_PANE_WIDTH;
  return {
    isTablet,
    isLandscape,
    isCompact: height < MIN_REGULAR_HEIGHT,
    isShort: isLandscape && !isTablet,
  };
}

/** Returns a view's size, which is null until the returned `onLayout` handler has been called. */
export function useElementSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view on a screen that is not shown can report width 0.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}
