import { listPlanGeometry, readPlanContents } from '@/application/geometry/readPlanContents';
import { completeJob } from '@/core/job';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { writeExport } from '@/formats/export/writeExport';
import { DEFAULT_SHEET_OPTIONS } from '@/model/planSheet';
import { DEFAULT_DXF_OPTIONS } from '@/model/projectView';
import { layoutPlanSheets } from '@/reports/plan/layoutPlanSheets';

import { RECORD_TIME } from './records';

async function readSources({ store, projectId }) {
  const project = await store.getProject(projectId);
  return {
    project,
    grid: await loadProjectGrid(project.georeference),
    geometry: await listPlanGeometry(store, projectId),
  };
}

/** The DXF of a whole stored project. */
export async function exportProjectDxf(driver, options = {}) {
  const { project, grid, geometry } = await readSources(driver);
  const dxfOptions = { ...DEFAULT_DXF_OPTIONS, ...options };
  const selection = {
    points: geometry.points.all,
    projectPoints: geometry.points,
    figures: await Promise.all(geometry.figures.map(geometry.readFigure)),
    outputSource: null,
    reports: new Map(),
    hasSights: dxfOptions.hasSights,
  };
  const { getPointStyle } = geometry;
  return completeJob(
    writeExport('dxf', selection, { project, grid, dxfOptions, getPointStyle, time: RECORD_TIME }),
  ).value;
}

/** The outcome of laying out the plan sheets of a stored project. */
export async function layoutProjectPlan(driver, changedOptions = {}) {
  const { project, grid, geometry } = await readSources(driver);
  const options = { ...DEFAULT_SHEET_OPTIONS, ...changedOptions };
  const contents = await readPlanContents(driver.store, geometry, { ...options, ...project.units });
  const format = { ...project.units, decimals: 3 };
  return completeJob(layoutPlanSheets(contents, options, { project, grid, format }, RECORD_TIME));
}
