import { type Message, msg, type RichText } from '@/core/message';
import type { Warning } from '@/core/outcome';
import type { SurveyPoint } from '@/model/point';
import { formatNameList } from '@/quantities/formatText';

import type { OrientationIssue } from './orientRawSetup';
import { SetupResolver } from './SetupResolver';

const ISSUE_MESSAGES: Record<OrientationIssue, (names: string) => Message> = {
  unoriented: (names) =>
    msg(
      'Nothing in the file orients the setups on {names}, so their directions are taken as bearings. Correct them in the field book',
      { names },
    ),
  bearingConflict: (names) =>
    msg(
      "At {names}, the file''s bearing or distance to the backsight disagrees with its coordinates. Check these setups in the field book",
      { names },
    ),
  circleConflict: (names) =>
    msg(
      'At {names}, the backsight reading disagrees with the circle in the station record, and the file does not say which one the shots use. Check a known point, or change Orient by',
      { names },
    ),
};

function listStationNames(
  { stationNamesByIssue }: SetupResolver,
  issue: OrientationIssue | 'fromProject',
): string {
  return formatNameList([...new Set(stationNamesByIssue.get(issue))]);
}

export function listRawWarnings(resolver: SetupResolver): Warning[] {
  return (Object.keys(ISSUE_MESSAGES) as OrientationIssue[]).flatMap((code) => {
    const names = listStationNames(resolver, code);
    return names ? { code, message: ISSUE_MESSAGES[code](names) } : [];
  });
}

function listSuffixedNames(
  { book }: SetupResolver,
  newPoints: ReadonlyMap<string, SurveyPoint>,
): string[] {
  const names = new Set<string>();
  const addName = (bookedName: string, pointId: string): void => {
    const name = newPoints.get(pointId)?.name;
    if (name && name.length > bookedName.length) names.add(name);
  };
  for (const { setup, pointings } of book) {
    addName(setup.stationName, setup.stationPointId);
    for (const { name, pointId } of pointings) addName(name, pointId);
  }
  return [...names];
}

export function listRawNotes(
  resolver: SetupResolver,
  {
    newPoints,
    filledNames,
    importedPointingCount,
    importedRunCount,
  }: {
    newPoints: ReadonlyMap<string, SurveyPoint>;
    filledNames: string[];
    importedPointingCount: number;
    importedRunCount: number;
  },
): RichText[] {
  const projectNames = listStationNames(resolver, 'fromProject');
  const suffixedNames = listSuffixedNames(resolver, newPoints);
  return [
    importedPointingCount > 0 &&
      msg(
        '{count, plural, one {# pointing is} other {# pointings are}} already in the field book, and not added again',
        { count: importedPointingCount },
      ),
    importedRunCount > 0 &&
      msg(
        '{count, plural, one {# level run is} other {# level runs are}} already in the project, and not added again',
        { count: importedRunCount },
      ),
    projectNames !== '' &&
      msg(
        "The file has no coordinates for these stations, so the project''s points are used: {names}",
        { names: projectNames },
      ),
    filledNames.length > 0 &&
      msg('An elevation of 0 is replaced by the one that the file gives later: {names}', {
        names: formatNameList(filledNames),
      }),
    suffixedNames.length > 0 &&
      msg('A name that is already used for another position gets a suffix: {names}', {
        names: formatNameList(suffixedNames),
      }),
  ].filter((note) => note !== false);
}
