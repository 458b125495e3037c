import { convertDraft } from '@/calculators/core/convertDraft';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import type { Field, Fields } from '@/calculators/core/fields';
import type { CopySource, Draft } from '@/model/draft';
import { createCopySource, getSharedValues, isCopyCurrent } from '@/model/sharedValues';
import { parseEntry } from '@/quantities/parseEntry';
import { skipUnreadable } from '@/storage/errors';

import type { ProjectInputs } from '../dependencies/projectInputs';
import type { ProjectReader } from '../projectReader';
import { followBoundary } from './followBoundary';

/** Covers the rounding of a length, in metres, that was converted to another unit and back. */
const ROUNDING_TOLERANCE = 1e-5;

function isSameEntry(
  field: Field,
  first: string,
  second: string,
  format: Draft['format'],
): boolean {
  if (field.kind !== 'length' && field.kind !== 'chainage') return first === second;
  const [firstResult, secondResult] = [first, second].map((text) =>
    parseEntry(text, field.kind, format),
  );
  return firstResult.ok && secondResult.ok
    ? Math.abs(firstResult.value - secondResult.value) < ROUNDING_TOLERANCE
    : first === second;
}

function followTexts(fields: Fields, draft: Draft, before: CopySource, after: CopySource): Draft {
  const [oldValues, newValues] = [before, after].map(({ texts, lengthUnit }) => {
    const copiedDraft = {
      ...draft,
      format: { ...draft.format, lengthUnit },
      values: { ...draft.values, ...texts },
    };
    return convertDraft(fields, copiedDraft, draft.format).draft.values;
  });
  const values = { ...draft.values };
  for (const key in after.texts)
    if (isSameEntry(fields[key], values[key] as string, oldValues[key] as string, draft.format))
      values[key] = newValues[key];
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
    const newCopy = createCopySource(source, Object.keys(copy.texts), before !== undefined);
    const after = newCopy.boundary;
    newDraft = {
      ...(before && after
        ? followBoundary(definition, newDraft, { calculationId, before, after }, inputs)
        : followTexts(definition.fields, newDraft, copy, newCopy)),
      copySources: newDraft.copySources?.map((other) => (other === copy ? newCopy : other)),
    };
  }
  return newDraft;
}
