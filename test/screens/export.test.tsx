import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildLinework,
  buildPyramid,
  buildSitePoints,
  buildSiteProject,
} from '../support/exportSite';
import { expectText, pressText, renderProject } from '../support/screenSteps';

test('a DXF is shared after its limitations are shown, and a failed share is reported', async () => {
  const { services } = await renderProject('/export', {
    project: buildSiteProject(),
    points: buildSitePoints().slice(0, 2),
    datasets: [buildLinework(), buildPyramid()],
  });
  const { fileSharer } = services;
  const pressExport = async () => {
    const button = await screen.findByRole('button', { name: 'Export DXF' });
    await act(async () => fireEvent.press(button));
  };
  await pressText('DXF');
  await expectText(/NOZ: no elevation, so drawn at Z = 0/);
  await act(async () => fireEvent.press(screen.getByText('Clear all')));
  await pressText('Plan');

  await pressExport();
  await waitFor(() => expect(fileSharer.sharedFiles).toHaveLength(1));
  const [{ name, content }] = fileSharer.sharedFiles;
  expect(name).toMatch(/^Road-A_survey_\d{8}-\d{4}\.dxf$/);
  expect(content).toContain('BOUNDARY');
  expect(content).not.toContain('3DFACE');

  fileSharer.failNextShare();
  await pressText('DXF');
  await pressExport();
  await expectText('Export failed');
});
