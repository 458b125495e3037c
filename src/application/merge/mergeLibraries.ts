import type { CodeLibrary, FieldCode } from '@/model/codeLibrary';

/** `preferred`, with the codes that only `other` has. Returns `preferred` itself when there is none. */
export function mergeLibraries(
  preferred: CodeLibrary,
  other: CodeLibrary | undefined,
): CodeLibrary {
  const listWords = ({ code, aliases }: FieldCode): string[] => [code, ...aliases];
  const words = new Set(preferred.codes.flatMap(listWords));
  const layerStyles = new Map(
    preferred.codes.map(({ layer, color, lineType }) => [layer, { color, lineType }]),
  );
  const addedCodes = (other?.codes ?? [])
    .filter((code) => !listWords(code).some((word) => words.has(word)))
    .map((code) => ({ ...code, ...layerStyles.get(code.layer) }));
  return addedCodes.length > 0
    ? { ...preferred, codes: preferred.codes.concat(addedCodes) }
    : preferred;
}
