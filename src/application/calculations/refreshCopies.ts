import { convertDraft } from '@/calculators/core/convertDraft';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import type { Field, Fields } from '@/calculators/core/fields';
import type { CopySource, Draft, PointValue, ReferenceValue } from '@/model/draft';
import {
  createCopySource,
  getReferencedId,
  getSharedValues,
  isCopyCurrent,
} from '@/model/sharedValues';
import { parseEntry } from '@/quantities/parseEntry';
import { skipUnreadable } from '@/storage/errors';

import type { ProjectInputs } from '../dependencies/projectInputs';
import type { ProjectReader } from '../projectReader';
import { followBoundary } from './followBoundary';

/** Covers the rounding of a length, in metres, that was converted to another unit and back. */
const ROUNDING_TOLERANCE = 1e-5;

type CopiedValue = string | ReferenceValue;

function isSameEntry(
  kind: Field['kind'],
  first: string,
  second: string,
  format: Draft['format'],
): boolean {
  if (kind !== 'length' && kind !== 'chainage') return first === second;
  const [firstResult, secondResult] = [first, second].map((text) => parseEntry(text, kind, format));
  return firstResult.ok && secondResult.ok
    ? Math.abs(firstResult.value - secondResult.value) < ROUNDING_TOLERANCE
    : first === second;
}

/** Links are compared by id, and other points by their position in plan. */
function isSameValue(
  kind: Field['kind'],
  first: CopiedValue,
  second: CopiedValue,
  format: Draft['format'],
): boolean {
  if (typeof first === 'string' || typeof second === 'string')
    return isSameEntry(kind, first as string, second as string, format);
  const [firstId, secondId] = [first, second].map(getReferencedId);
  if (firstId || secondId || first.type === 'dataset' || second.type === 'dataset')
    return firstId === secondId;
  return (
    isSameEntry('length', first.e, second.e, format) &&
    isSameEntry('length', first.n, second.n, format)
  );
}

function keepTypedName(value: PointValue, oldValue: PointValue, newValue: PointValue): PointValue {
  const isRenamed = !value.link && !newValue.link && value.name !== oldValue.name;
  return isRenamed ? { ...newValue, name: value.name } : newValue;
}

function getCopiedValues({ texts, references }: CopySource): Record<string, CopiedValue> {
  return { ...texts, ...references };
}

function followFields(fields: Fields, draft: Draft, before: CopySource, after: CopySource): Draft {
  const [oldValues, newValues] = [before, after].map((copy) => {
    const copiedDraft = {
      ...draft,
      format: { ...draft.format, lengthUnit: copy.lengthUnit },
      values: { ...draft.values, ...getCopiedValues(copy) },
    };
    return convertDraft(fields, copiedDraft, draft.format).draft.values;
  });
  const values = { ...draft.values };
  for (const key in getCopiedValues(after)) {
    const { kind } = fields[key];
    const [value, oldValue, newValue] = [
      values[key],
      oldValues[key],
      newValues[key],
    ] as CopiedValue[];
    if (!isSameValue(kind, value, oldValue, draft.format)) continue;
    values[key] =
      kind === 'point'
        ? keepTypedName(value as PointValue, oldValue as PointValue, newValue as PointValue)
        : newValue;
  }
  return { ...draft, values };
}

/** Reads the values that `draft` copied again. Returns `draft` itself when none has changed. */
export async function refreshCopies(
  reader: ProjectReader,
  definition: CalculatorDefinition,
  draft: Draft,
  inputs: Pick<ProjectInputs, 'points' | 'context'>,
): Promise<Draft> {
  let newDraft = draft;
  for (const copy of draft.copySources ?? []) {
    const { calculationId, boundary: before } = copy;
    const source = await skipUnreadable(reader.getCalculation(calculationId));
    if (source?.status !== 'computed' || isCopyCurrent(copy, getSharedValues(source))) continue;
    const keys = Object.keys(getCopiedValues(copy));
    const newCopy = createCopySource(source, keys, before !== undefined);
    const after = newCopy.boundary;
    newDraft = {
      ...(before && after
        ? followBoundary(definition, newDraft, { calculationId, before, after }, inputs)
        : followFields(definition.fields, newDraft, copy, newCopy)),
      copySources: newDraft.copySources?.map((other) => (other === copy ? newCopy : other)),
    };
  }
  return newDraft;
}
