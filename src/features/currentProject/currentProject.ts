import { createContext, use, useMemo } from 'react';

import { requireValue } from '@/core/outcome';
import { useSettings } from '@/features/data';
import { type ProjectSummary, QUICK_PROJECT_ID } from '@/model/project';
import type { DisplayFormat, EntryFormat } from '@/quantities/units';

export const CurrentProjectContext = createContext<ProjectSummary | null>(null);

/** The project of the enclosing `/project/[projectId]` route. */
export function useCurrentProject(): ProjectSummary {
  return requireValue(use(CurrentProjectContext), 'CurrentProjectContext');
}

export function useIsQuickProject(): boolean {
  return useCurrentProject().id === QUICK_PROJECT_ID;
}

export function useDisplayFormat(): DisplayFormat {
  const {
    lengthUnit,
    landAreaUnit,
    volumeUnit,
    angleFormat,
    axisOrder,
    chainageFormat,
    footFormat,
  } = useCurrentProject().units;
  const { decimals } = useSettings();
  return useMemo(
    () => ({
      lengthUnit,
      landAreaUnit,
      volumeUnit,
      angleFormat,
      axisOrder,
      chainageFormat,
      footFormat,
      decimals,
    }),
    [
      lengthUnit,
      landAreaUnit,
      volumeUnit,
      angleFormat,
      axisOrder,
      chainageFormat,
      footFormat,
      decimals,
    ],
  );
}

/** The format for text that is typed now. A saved draft keeps its own. */
export function useEntryFormat(): EntryFormat {
  const { angleFormat, lengthUnit } = useCurrentProject().units;
  return useMemo(
    () => ({ angleFormat, lengthUnit, decimalSeparator: '.' }),
    [angleFormat, lengthUnit],
  );
}
