import { hash } from 'node:crypto';

export type SeededRandom = {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
};

export function createSeededRandom(seed: string): SeededRandom {
  let callCount = 0;
  function getFraction(): number {
    callCount += 1;
    return hash('sha256', `${seed}:${callCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  }
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }
  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items is empty');
    return item;
  }
  return { getFraction, getInteger, pickItem };
}
