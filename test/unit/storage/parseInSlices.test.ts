import fc from 'fast-check';
import * as z from 'zod/mini';

import { completeJob } from '@/core/job';
import { parseInSlices, SchemaError } from '@/model/parseInSlices';

const schema = z.object({
  items: z.nullable(
    z.array(
      z.discriminatedUnion('type', [
        z.object({ type: z.literal('plain'), values: z.optional(z.array(z.number())) }),
        z.looseObject({ type: z.literal('loose'), values: z._default(z.array(z.number()), []) }),
        z.strictObject({ type: z.literal('strict'), values: z.array(z.number()) }),
        z.object({ type: z.literal('checked'), values: z.array(z.number()).check(z.minLength(1)) }),
      ]),
    ),
  ),
});

test('agrees with zod on valid and invalid values', () => {
  const item = fc.record(
    {
      type: fc.constantFrom('plain', 'loose', 'strict', 'checked', 'unknown'),
      values: fc.constantFrom([], [1], Array(30).fill(2), [NaN], null),
      extra: fc.boolean(),
    },
    { requiredKeys: ['type'] },
  );
  const repeatedItems = fc
    .tuple(item, fc.constantFrom(1, 120))
    .map(([value, count]) => Array(count).fill(value));
  fc.assert(
    fc.property(fc.oneof(repeatedItems, fc.jsonValue({ maxDepth: 1 })), (items) => {
      const expected = schema.safeParse({ items });
      const parseItems = () => completeJob(parseInSlices(schema, { items }));
      if (expected.success) expect(parseItems()).toEqual(expected.data);
      else expect(parseItems).toThrow(SchemaError);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('yields inside a nested long array, and names the index of an invalid element', () => {
  const items = Array(1000).fill({ type: 'plain', values: [1] });
  expect([...parseInSlices(schema, { items })].length).toBeGreaterThan(10);
  items[777] = { type: 'plain', values: [1, NaN] };
  expect(() => completeJob(parseInSlices(schema, { items }))).toThrow('"items.777.values.1"');
});
