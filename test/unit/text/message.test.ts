import { CALCULATORS } from '@/calculators/registry';
import { formatLabel, joinSentences, msg, t } from '@/core/message';
import { calculationResultSchema } from '@/model/calculation';
import { migrateResult } from '@/model/migrateResult';
import { METRIC_UNITS } from '@/quantities/units';
import { renderReportCsv } from '@/reports/renderReportCsv';

import { buildReport } from '../../support/reports';
import { runValidCalculator } from '../../support/runCalculator';
import { formatText } from '../../support/traverses/reports';

const getCsvHeader = (report) => renderReportCsv(report, METRIC_UNITS).split('\r\n')[0].trim();

test('formats plurals without a group separator, selects and apostrophes', () => {
  const id =
    "{count, plural, one {# point} other {# points}} on the project's {isGrid, select, true {grid} other {plan}}";
  expect(t(id, { count: 1, isGrid: true })).toBe("1 point on the project's grid");
  expect(t(id, { count: 50000, isGrid: false })).toBe("50000 points on the project's plan");
});

test('user text in a value is not parsed', () => {
  const name = "{count} '' # <b>";
  expect(formatLabel(joinSentences([msg('{name} deleted.', { name }), name]))).toBe(
    `${name} deleted. ${name}`,
  );
});

test('a stored quantity takes the units in which it is shown', () => {
  const message = JSON.parse(
    JSON.stringify(msg('Off by {length}', { length: { kind: 'length', value: 3.048 } })),
  );
  expect(formatText(message, { lengthUnit: 'ft' })).toBe('Off by 10.000 ft');
});

test.each(['Unclosed {name', '{missing}', '{name, plural, one {x}}', '{name, date}'])(
  'the malformed id %j is shown as it is',
  (id) => {
    expect(formatLabel({ id, values: { name: 'P1' } })).toBe(id);
  },
);

test.each(CALCULATORS)('the CSV header of $type does not depend on any message', (definition) => {
  const { report } = runValidCalculator(definition, definition.example.texts).result;
  const translatedReport = JSON.parse(JSON.stringify(report), (key, value) =>
    key === 'id' ? 'translated' : value,
  );
  expect(translatedReport.method.id).toBe('translated');
  expect(getCsvHeader(translatedReport)).toBe(getCsvHeader(report));
});

test('the passages of a version 1 report keep their CSV columns', () => {
  const passages = [
    { title: 'Area with its uncertainty', text: '450' },
    { title: 'Description', text: ['Beginning ', { kind: 'length', value: 1 }] },
  ];
  const result = { report: buildReport({ passages }), context: { tolerances: null, scale: null } };
  const { report } = calculationResultSchema.parse(migrateResult(result));
  expect(getCsvHeader(report)).toMatch(/,area_with_its_uncertainty,description$/);
});
