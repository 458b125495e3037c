import {
  buildLinework,
  buildPyramid,
  buildSitePoints,
  buildSiteProject,
} from '../support/exportSite';
import {
  expectText,
  exportFile,
  pressButton,
  pressText,
  renderProject,
} from '../support/screenSteps';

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

  const { name, content } = await exportFile(services, 'Export DXF');
  expect(name).toMatch(/^Road-A_survey_\d{8}-\d{4}\.dxf$/);
  expect(content).toContain('BOUNDARY');
  expect(content).not.toContain('3DFACE');

  services.fileSharer.failNextShare();
  await pressText('DXF');
  await pressButton('Export DXF');
  await expectText('Export failed');
});
