import { applyGeoreferenceEdit } from '@/application/georeference/georeferenceEdit';

import { UTM_37S } from '../../support/geodesy';
import { buildProject } from '../../support/records';

test.each([
  [{ kind: 'local' }, 1],
  [{ kind: 'utm', zone: { number: 36, hemisphere: 'S' } }, undefined],
])('a change from %j to UTM suggests metresPerUnit %s', (system, expected) => {
  const project = buildProject({ georeference: { system } });
  const result = applyGeoreferenceEdit(project, null, { kind: 'system', system: UTM_37S });
  expect(result.metresPerUnit).toBe(expected);
});
