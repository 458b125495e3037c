import { msg } from '@/core/message';
import type { DistanceBasis } from '@/model/draft';
import type { UtmZone } from '@/model/georeference';
import type { ChoiceOption } from '@/ui/Choice';

export const DISTANCE_BASIS_OPTIONS: ChoiceOption<DistanceBasis>[] = [
  { value: 'ground', label: msg('Ground') },
  { value: 'grid', label: msg('Grid') },
];

export const HEMISPHERE_OPTIONS: ChoiceOption<UtmZone['hemisphere']>[] = [
  { value: 'N', label: msg('North') },
  { value: 'S', label: msg('South') },
];

/** What to do with a new point whose name is already in use. */
export const NAME_CONFLICT_OPTIONS = [
  { value: 'skip', label: msg('Skip'), detail: msg('Keep the point that had the name first') },
  {
    value: 'replace',
    label: msg('Replace'),
    detail: msg('Give that point the new coordinates and code'),
  },
  { value: 'rename', label: msg('Rename'), detail: msg('Keep both, and add _2 to the new name') },
] as const;
