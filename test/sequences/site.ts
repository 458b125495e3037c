import { readStaleness } from '@/application/dependencies/readDependencies';
import { sortByKey } from '@/core/lists';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';

/** Near the edge of UTM zone 56S, so that the site can also be converted to zone 55S. */
export const SITE_ORIGIN = { e: 232000, n: 6247000 };
const SITE_POSITION = { latitude: -33.875, longitude: 150.114 };

export function createUtmSystem(number) {
  return { kind: 'utm', zone: { number, hemisphere: 'S' } };
}

/** An RTK fix at `position`, or else within a few hundred metres of the site. */
export function createObservation(random, position) {
  return {
    latitude: position?.latitude ?? SITE_POSITION.latitude + random.nextUniform(-0.002, 0.002),
    longitude: position?.longitude ?? SITE_POSITION.longitude + random.nextUniform(-0.002, 0.002),
    rawHeight: random.nextUniform(70, 75),
    heightReference: 'ellipsoid',
    poleHeight: 2,
    horizontalAccuracy: 0.01,
    verticalAccuracy: 0.02,
    mocked: false,
    fixTime: 1,
    sampleCount: 1,
    spread: null,
  };
}

/** Everything that the project holds. Ids and times are random, so the lists are sorted by name. */
export async function readSnapshot({ store, projectId }) {
  const {
    project,
    points,
    calculations,
    notes,
    datasets,
    records = {},
  } = await store.getProjectContents(projectId);
  return {
    project: { ...project, updatedAt: 0 },
    points,
    calculations: sortByKey(calculations, ({ title }) => title),
    notes: sortByKey(notes, ({ title }) => title),
    datasets: sortByKey(datasets, ({ name }) => name),
    records,
    deletions: sortByKey(
      await store.listDeletions(projectId),
      ({ names, count }) => `${names} ${count}`,
    ),
    staleness: await readStaleness(store, projectId),
    grid: await loadProjectGrid(project.georeference),
  };
}
