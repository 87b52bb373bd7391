import { compact } from 'es-toolkit/array/compact';
import { zip } from 'es-toolkit/array/zip';

/** Takes one item from each of `lists` in turn, skipping the lists that are exhausted. */
export function interleaveLists<Item extends object>(lists: readonly (readonly Item[])[]): Item[] {
  return compact(zip(...lists).flat());
}
