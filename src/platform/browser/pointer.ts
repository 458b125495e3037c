export function hasCoarsePointer(): boolean {
  return matchMedia('(pointer: coarse)').matches;
}
