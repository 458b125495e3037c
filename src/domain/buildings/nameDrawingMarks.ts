import type { Job } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { computeMedian } from '@/core/statistics';
import type { LineworkText } from '@/model/datasets/linework';
import type { PlanePoint } from '@/model/geometry';
import { createNameReserver, getNameKey, getNameSortKey } from '@/model/pointNames';

import type { BuildingMark } from './buildingPlan';
import { createNeighbourFinder, matchByProximity } from './proximity';

export type CodedPosition = PlanePoint & { code: string };

/** In metres. A position this near to a grid intersection takes its name with no suffix. */
const ON_GRID_DISTANCE = 0.01;
/** The greatest distance from a position to its label, in text heights. */
const LABEL_RADIUS = 8;
const MAX_LABEL_LENGTH = 20;
const POSITION_KEY_PREFIX = 'position:';
const POSITION_KEY_PATTERN = new RegExp(`^(.*)${POSITION_KEY_PREFIX}(-?\\d+),(-?\\d+)$`);

function createPositionKey({ e, n }: PlanePoint): string {
  return `${POSITION_KEY_PREFIX}${Math.round(e * 1000)},${Math.round(n * 1000)}`;
}

/**
 * The drawn position in the key of a numbered mark, or in a key that adds `prefix` to it, as that of
 * its offset peg does. Null for any other key.
 */
export function parsePositionKey(key: string): (PlanePoint & { prefix: string }) | null {
  const match = POSITION_KEY_PATTERN.exec(key);
  return match && { prefix: match[1], e: Number(match[2]) / 1000, n: Number(match[3]) / 1000 };
}

/** Whether the name of `mark` depends on the order of the entities in the drawing. */
export function isNumberedMark({ key }: BuildingMark): boolean {
  return key.startsWith(POSITION_KEY_PREFIX);
}

/** A mark with a label of its own is keyed by it, so that it follows a revision of the drawing. */
function createMarks(
  positions: readonly CodedPosition[],
  labels: readonly (string | undefined)[],
  getPrefix: (position: PlanePoint) => string,
): BuildingMark[] {
  const labelKeys = new Set(labels.map((label) => getNameKey(label ?? '')));
  const reserveLabel = createNameReserver(() => false);
  const lastNumbers = new Map<string, number>();
  const marks = positions.map((position, index): BuildingMark => {
    const label = labels[index];
    if (label) {
      const name = reserveLabel(label);
      return {
        ...position,
        name,
        key: name === label ? `label:${name}` : createPositionKey(position),
      };
    }
    const prefix = getPrefix(position);
    let number = (lastNumbers.get(prefix) ?? 0) + 1;
    while (labelKeys.has(getNameKey(`${prefix}${number}`))) number++;
    lastNumbers.set(prefix, number);
    return { ...position, name: `${prefix}${number}`, key: createPositionKey(position) };
  });
  return sortByKey(marks, ({ code, name }) => `${code} ${getNameSortKey(name)}`);
}

/** `B2` on an intersection, and `B2-1`, `B2-2` around it. `intersections` must not be empty. */
export function* nameByGrid(
  positions: readonly CodedPosition[],
  intersections: readonly BuildingMark[],
): Job<BuildingMark[]> {
  const matches = yield* matchByProximity(positions, intersections, ON_GRID_DISTANCE);
  const findIntersections = createNeighbourFinder(intersections);
  return createMarks(
    positions,
    matches.map((match) => match?.name),
    (position) => `${intersections[findIntersections(position, 1)[0]].name}-`,
  );
}

/** Each text names one position. The others are numbered after `prefix`. */
export function* nameByText(
  positions: readonly CodedPosition[],
  allTexts: readonly LineworkText[],
  prefix: string,
): Job<BuildingMark[]> {
  const texts = allTexts
    .map((text) => ({ ...text, text: text.text.split('\n')[0].trim() }))
    .filter(({ text }) => text !== '' && text.length <= MAX_LABEL_LENGTH);
  const radius = LABEL_RADIUS * computeMedian(texts.map(({ height }) => height));
  const matches = yield* matchByProximity(positions, texts, radius);
  return createMarks(
    positions,
    matches.map((match) => match?.text),
    () => prefix,
  );
}
