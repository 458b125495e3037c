import type { DistanceBasis } from '@/model/draft';
import type { UtmZone } from '@/model/georeference';
import type { ChoiceOption } from '@/ui/Choice';

export const DISTANCE_BASIS_OPTIONS: ChoiceOption<DistanceBasis>[] = [
  { value: 'ground', label: 'Ground' },
  { value: 'grid', label: 'Grid' },
];

export const HEMISPHERE_OPTIONS: ChoiceOption<UtmZone['hemisphere']>[] = [
  { value: 'N', label: 'North' },
  { value: 'S', label: 'South' },
];

/** What to do with a new point whose name is already in use. */
export const NAME_CLASH_OPTIONS = [
  { value: 'skip', label: 'Skip', detail: 'Keep the point that had the name first' },
  { value: 'replace', label: 'Replace', detail: 'Give that point the new coordinates and code' },
  { value: 'rename', label: 'Rename', detail: 'Keep both, and add _2 to the new name' },
] as const;
