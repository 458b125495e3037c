import { appendToGroup } from '@/core/lists';
import { type Message, msg } from '@/core/message';
import type { NetworkPosition } from '@/domain/network/network';
import type { UndeterminedPoint } from '@/domain/network/undeterminedPoints';
import { describeNameList } from '@/quantities/formatText';

import { getControlKey, type NetworkModel } from '../networkModel';
import { createFinding, type Explanation, type NetworkFinding } from './finding';

/** The others appear once these are resolved. The report names them all. */
const MAX_FINDING_COUNT = 10;

function describeRemedy(
  { remedy, dimension }: UndeterminedPoint,
  name: string,
  station: string,
): Message {
  switch (remedy) {
    case 'direction':
      return msg('Read a direction from {station} to {name}.', { station, name });
    case 'distance':
      return msg(
        'Measure the distance from {station} to {name}, or sight it from a second station.',
        { station, name },
      );
    case 'backsight':
      return msg('From {station}, sight a known point in the same setup as {name}.', {
        station,
        name,
      });
    case 'sight':
      return msg(
        'Measure a direction and distance to {name} from a known station, such as {station}.',
        { station, name },
      );
    case 'heightDifference':
      return msg('Level from {station} to {name}, or read a zenith angle.', { station, name });
    case 'control':
      return dimension === 'vertical'
        ? msg('Hold one point that has a known level.')
        : msg('Hold two known points, or one point and a bearing.');
  }
}

/** One finding for each group of points that lack the same observation from the same station. */
export function listUndeterminedFindings(
  model: NetworkModel,
  undetermined: readonly UndeterminedPoint[],
  positions: readonly NetworkPosition[],
): NetworkFinding[] {
  const groups = new Map<string, UndeterminedPoint[]>();
  for (const point of undetermined)
    appendToGroup(
      groups,
      `${point.dimension} ${point.remedy} ${point.remedy === 'control' || point.stationIndex}`,
      point,
    );
  const getName = (index: number): string => model.network.points[index].name;
  return [...groups.values()].slice(0, MAX_FINDING_COUNT).map((group) => {
    const [first] = group;
    const pointIndices = group.map(({ pointIndex }) => pointIndex);
    const names = describeNameList(pointIndices.map(getName));
    const explanation: Explanation = {
      kind: 'undetermined',
      title:
        first.dimension === 'vertical'
          ? msg('No level for {names}', { names })
          : msg('No position for {names}', { names }),
      detail: describeRemedy(first, getName(first.pointIndex), getName(first.stationIndex)),
      size: 0,
      pointIndices: [...new Set([...pointIndices, first.stationIndex])],
    };
    return createFinding(
      `${getControlKey(model.markIds[first.pointIndex], first.dimension)}/undetermined`,
      explanation,
      { model, positions },
    );
  });
}
