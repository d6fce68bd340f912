import { v4 as createUuid } from 'uuid';
import { getItemAt } from '../../src/domain/arrays';

export interface Random {
  /** Both bounds are included. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  drawUuid(): string;
}

/** FNV-1a, 32 bits. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** Creates a Mulberry32 generator. Equal seeds give equal sequences. */
export function createRandom(seed: string): Random {
  let state = hashText(seed);

  function drawFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => getItemAt(items, drawInteger(0, items.length - 1)),
    drawUuid: () => createUuid({ random: new Uint8Array(16).map(() => drawInteger(0, 255)) }),
  };
}
