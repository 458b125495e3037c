import { fireEvent, screen } from '@testing-library/react-native';

import { createLocationServices } from '../fakes/location';
import { buildObservation, NAIROBI, NAIROBI_WGS84_UTM, UTM_37S } from '../support/geodesy';
import { buildPoint, buildProject } from '../support/records';
import {
  expectText,
  fillFields,
  pressButton,
  pressText,
  renderProject,
} from '../support/screenSteps';

test('identifying the grid and calibrating on a benchmark recompute an observed point', async () => {
  const observation = buildObservation(NAIROBI, { rawHeight: 1661 });
  const { store } = await renderProject(
    '/coordinate-system',
    {
      project: buildProject({ id: 'site', georeference: { system: UTM_37S } }),
      points: [
        buildPoint('site', 'P1', { ...NAIROBI_WGS84_UTM, z: 1677.06, source: 'gnss', observation }),
      ],
    },
    createLocationServices({ coords: { ...NAIROBI, altitude: 1660 } }),
  );

  await pressText('Identify the grid');
  await fillFields({ E: '257539.46', N: '9857378.23' });
  await pressButton('Identify');
  await expectText('Only one system fits');
  await pressButton('Use and calibrate');
  await expectText('1 observed point');
  await pressButton('Apply');
  await expectText('Arc 1960 to WGS 84 (2), stated accuracy 6 m');

  await pressText('Site calibration');
  await pressButton('Add mark');
  await fillFields({ Name: 'BM1', Elevation: '1675.5' });
  await pressButton('Measure here');
  await expectText('Not applied yet');
  await pressButton('Apply');
  await expectText('Elevations change by up to');
  await expectText(/^0\.56\d/);
  fireEvent.press(screen.getAllByLabelText('Apply')[0]);
  await expectText('In use');

  expect((await store.getPoints('site')).all[0]).toMatchObject({
    e: expect.closeTo(257539.46, 4),
    n: expect.closeTo(9857378.23, 4),
    z: expect.closeTo(1676.5, 4),
  });
});
