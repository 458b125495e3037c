import * as z from 'zod/mini';

const versionOneResultSchema = z.looseObject({
  report: z.looseObject({ passages: z.array(z.looseObject({ title: z.string() })) }),
});

/**
 * Converts a calculation result of format version 1, which named the CSV column of a passage after
 * its English title. Any other `value` is returned as it is, for validation to accept or reject.
 */
export function migrateResult(value: unknown): unknown {
  const { data: result } = versionOneResultSchema.safeParse(value);
  if (!result) return value;
  const passages = result.report.passages.map((passage) => ({
    ...passage,
    key: passage.title.toLowerCase().replaceAll(' ', '_'),
  }));
  return { ...result, report: { ...result.report, passages } };
}
