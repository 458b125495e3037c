import { readCodedDrawing } from '@/application/codes/readCodedDrawing';
import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useDerivedQuery, useRecords } from '@/features/data';
import type { CodeLibrary } from '@/model/codeLibrary';

/** The library of the current project; undefined until it has been read. */
export function useCodeLibrary(): CodeLibrary | undefined {
  const { data: libraries } = useRecords(useCurrentProject().id, 'codeLibraries');
  return libraries && (libraries[0] ?? DEFAULT_CODE_LIBRARY);
}

/** What the codes of the current project draw; undefined until it has first been built. */
export function useCodedDrawing(): CodedDrawing | undefined {
  return useDerivedQuery(useCurrentProject().id, 'codedDrawing', readCodedDrawing).data;
}
