import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { ProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { readPlanContents } from '@/application/geometry/readPlanContents';
import { runJob } from '@/core/job';
import type { Outcome } from '@/core/outcome';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useSettings, useStore } from '@/features/data';
import { preparePlanSheets } from '@/features/pdf/pdfFiles';
import type { SheetOptions } from '@/model/planSheet';
import { type PlanSheet, type PlanSheets } from '@/reports/plan/layoutPlanSheets';

export interface PlanPreview {
  /** While `isUpdating`, these are for earlier options. */
  outcome: Outcome<PlanSheets> | undefined;
  sheet: PlanSheet | undefined;
  /** Of `sheet`: `requestedIndex`, limited to the sheets that there are. */
  sheetIndex: number;
  isUpdating: boolean;
}

const TYPING_DELAY_MS = 200;

/** Lays out one sheet in slices. A change of options cancels the last layout. */
export function usePlanPreview(
  geometry: ProjectGeometry,
  typedOptions: SheetOptions,
  requestedIndex: number,
): PlanPreview {
  const store = useStore();
  const project = useCurrentProject();
  const settings = useSettings();
  const [options] = useDebounce(typedOptions, TYPING_DELAY_MS, { leading: true });
  const { layerOverrides, trimsContours } = options;
  const contents = useQuery({
    queryKey: ['planContents', project.id, project.updatedAt, layerOverrides, trimsContours],
    queryFn: ({ signal }) =>
      readPlanContents(
        store,
        geometry,
        { layerOverrides, trimsContours, ...project.units },
        { signal },
      ),
    gcTime: 0,
    throwOnError: true,
  }).data;
  const { data, isPlaceholderData } = useQuery({
    queryKey: ['planSheet', project.id, project.updatedAt, options, requestedIndex],
    queryFn: contents
      ? async ({ signal }) => {
          const outcome = await preparePlanSheets(contents, options, {
            project,
            settings,
            jobOptions: { signal },
          });
          if (!outcome.ok) return { outcome, sheetIndex: 0 };
          const sheetIndex = Math.min(requestedIndex, outcome.value.sheetCount - 1);
          return {
            outcome,
            sheetIndex,
            sheet: await runJob(outcome.value.drawSheet(sheetIndex), { signal }),
          };
        }
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    throwOnError: true,
  });
  return {
    outcome: data?.outcome,
    sheet: data?.sheet,
    sheetIndex: data?.sheetIndex ?? 0,
    isUpdating: !data || isPlaceholderData || options !== typedOptions,
  };
}
