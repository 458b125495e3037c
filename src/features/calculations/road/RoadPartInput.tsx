import type { ReactElement } from 'react';

import type { TextField } from '@/calculators/core/fields';
import { formatLabel } from '@/core/message';
import { useDataset } from '@/features/data';
import { EMPTY_ROAD } from '@/model/datasets/road';
import { Choice } from '@/ui/Choice';
import { FieldError } from '@/ui/FieldError';

import { type ErrorTree, findFirstError } from '../editor/errorTree';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { useInputEnvironment } from '../inputs/inputContext';

interface RoadPartInputProps {
  fieldKey: string;
  field: TextField;
  roadId: string;
  /** The id of the part; empty for the centreline or the finished surface. */
  value: string;
  errors: ErrorTree | undefined;
}

/** Chooses a string or a pavement layer. Null for a road that has none. */
export function RoadPartInput({
  fieldKey,
  field,
  roadId,
  value,
  errors,
}: RoadPartInputProps): ReactElement | null {
  const { changeValue } = useInputEnvironment();
  const dataset = useDataset(roadId).data;
  const road = (dataset?.kind === 'alignment' && dataset.content.road) || EMPTY_ROAD;
  const options = field.listRoadOptions?.(road) ?? [];
  if (options.length < 2 && value === '') return null;
  return (
    <ErrorAnchor firstError={findFirstError(errors)}>
      <Choice
        label={field.label}
        hint={formatLabel(field.hint)}
        options={options}
        value={value}
        onChange={(id) => changeValue([fieldKey], id)}
      />
      {errors?.message && <FieldError message={errors.message} />}
    </ErrorAnchor>
  );
}
