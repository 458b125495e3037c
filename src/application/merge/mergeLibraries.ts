import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import type { CodeLibrary, FieldCode } from '@/model/codeLibrary';
import type { SurveyPoint } from '@/model/point';

import type { MergeAnalysis } from './analyseMerge';
import type { MergeResolution } from './resolveMerge';

/** `preferred`, with the codes that only `other` has. Returns `preferred` itself when there is none. */
function addMissingCodes(preferred: CodeLibrary, other: CodeLibrary | undefined): CodeLibrary {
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

/** `library` with only the codes of the points that the backup lacks. */
function selectLocalCodes(library: CodeLibrary, { pairs }: MergeAnalysis): CodeLibrary {
  const texts = new Set<string | null>();
  for (const { kind, local, incoming } of pairs)
    if (kind === 'points' && local && !incoming) texts.add((local.record as SurveyPoint).code);
  const entries = [...texts].flatMap((text) => parseCode(library, text).entries);
  return { ...library, codes: [...new Set(entries.map(({ fieldCode }) => fieldCode))] };
}

/** The chosen library, extended so that the work of neither crew loses its codes. */
export function mergeLibraries(
  analysis: MergeAnalysis,
  { accepted }: MergeResolution,
): { library: CodeLibrary; isExtended: boolean } {
  const { local, request, differences } = analysis;
  const [localLibrary = DEFAULT_CODE_LIBRARY, incomingLibrary] = [local, request.contents].map(
    ({ records }) => records?.codeLibraries?.[0],
  );
  const acceptedLibrary = accepted.find(({ kind }) => kind === 'codeLibraries')?.record;
  const chosenLibrary = (acceptedLibrary as CodeLibrary | undefined) ?? localLibrary;
  const hasConflict = differences.some(
    ({ kind, status }) => kind === 'codeLibraries' && status === 'changedByBoth',
  );
  const otherLibraries = hasConflict
    ? [localLibrary, incomingLibrary]
    : [acceptedLibrary && selectLocalCodes(localLibrary, analysis)];
  const library = otherLibraries.reduce<CodeLibrary>(addMissingCodes, chosenLibrary);
  return { library, isExtended: library !== chosenLibrary };
}
