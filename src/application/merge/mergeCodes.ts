import { type CodeEntry, parseCode } from '@/domain/fieldCodes/parseCode';
import { type CodeLibrary, type FieldCode } from '@/model/codeLibrary';
import { createId } from '@/model/id';
import type { LineEdit } from '@/model/lineEdit';
import type { SurveyPoint } from '@/model/point';

import type { MergeAnalysis } from './analyseMerge';
import type { MergeResolution } from './resolveMerge';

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

/** Added points follow the project's in order, so a string that both crews used would join their lines. */
export function listCrewRestarts(
  { local, pairs }: MergeAnalysis,
  { acceptedKeys }: MergeResolution,
  library: CodeLibrary,
): LineEdit[] {
  const listLineEntries = ({ code }: SurveyPoint): CodeEntry[] =>
    parseCode(library, code).entries.filter(({ fieldCode }) => fieldCode.kind === 'line');
  const [mergedEndIds, incomingEndIds] = [new Map<string, string>(), new Map<string, string>()];
  for (const point of local.points)
    for (const { stringName } of listLineEntries(point)) mergedEndIds.set(stringName, point.id);
  const edits: LineEdit[] = [];
  for (const pair of pairs) {
    if (pair.kind !== 'points' || !pair.incoming) continue;
    const point = pair.incoming.record as SurveyPoint;
    for (const { stringName, key } of listLineEntries(point)) {
      if (!pair.local && acceptedKeys.has(pair.key)) {
        const endId = mergedEndIds.get(stringName);
        // No point has an empty id, so the restart always applies.
        if (endId && endId !== incomingEndIds.get(stringName))
          edits.push({
            id: createId(),
            type: 'restart',
            node: { pointId: point.id, key },
            deletedPointId: '',
          });
        mergedEndIds.set(stringName, point.id);
      }
      incomingEndIds.set(stringName, point.id);
    }
  }
  return edits;
}
