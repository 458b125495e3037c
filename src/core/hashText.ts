/** 32-bit FNV-1a, continued from `hash`. */
export function hashText(text: string, hash = 0x811c9dc5): number {
  let result = hash;
  for (let index = 0; index < text.length; index++)
    result = Math.imul(result ^ text.charCodeAt(index), 0x01000193);
  return result >>> 0;
}
