import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildLinework,
  buildPyramid,
  buildSitePoints,
  buildSiteProject,
} from '../support/exportSite';
import { expectText, pressText, renderProject } from '../support/screenSteps';

test('a DXF is shared after its limitations are shown, and a failed share can be repeated', async () => {
  const { services } = await renderProject('/export', {
    project: buildSiteProject(),
    points: buildSitePoints().slice(0, 2),
    datasets: [buildLinework(), buildPyramid()],
  });
  const { fileSharer } = services;
  const pressExport = async () =>
    fireEvent.press(await screen.findByRole('button', { name: 'Export DXF' }));
  await pressText('DXF');
  await expectText(/NOZ: no elevation, so drawn at Z = 0/);
  await pressText('Pile');

  fileSharer.failNextShare();
  await pressExport();
  await expectText('Export failed');
  await pressExport();
  await waitFor(() => expect(fileSharer.sharedFiles).toHaveLength(1));
  const [{ name, content }] = fileSharer.sharedFiles;
  expect(name).toMatch(/^Road-A_survey_\d{8}-\d{4}\.dxf$/);
  expect(content).toContain('BOUNDARY');
  expect(content).not.toContain('3DFACE');
});
