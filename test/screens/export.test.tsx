import { screen } from '@testing-library/react-native';

import {
  buildLinework,
  buildPyramid,
  buildSitePoints,
  buildSiteProject,
} from '../support/exportSite';
import {
  expectText,
  pressElement,
  pressText,
  renderProject,
  takeSharedFile,
} from '../support/screenSteps';

/** By role, because the sheet has the same label as its button. */
async function pressExport() {
  await pressElement(await screen.findByRole('button', { name: 'Export DXF' }));
}

test('a DXF is shared after its limitations are shown, and a failed share is reported', async () => {
  const { services } = await renderProject('/export', {
    project: buildSiteProject(),
    points: buildSitePoints().slice(0, 2),
    datasets: [buildLinework(), buildPyramid()],
  });
  await pressText('DXF');
  await expectText(/NOZ: no elevation, so drawn at Z = 0/);
  await pressText('Clear all');
  await pressText('Plan');

  await pressExport();
  const { name, content } = await takeSharedFile(services);
  expect(name).toMatch(/^Road-A_survey_\d{8}-\d{4}\.dxf$/);
  expect(content).toContain('BOUNDARY');
  expect(content).not.toContain('3DFACE');

  await pressText('DXF');
  await pressElement(await screen.findByRole('button', { name: 'Save to device' }));
  await expectText(`Saved ${name}`);
  expect(services.fileSharer.savedFiles).toMatchObject([{ name }]);

  services.fileSharer.failNextShare();
  await pressText('DXF');
  await pressExport();
  await expectText('Export failed');
});
