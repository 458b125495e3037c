import type { RawSetup } from '@/formats/instruments/rawSurvey';
import type { SpatialPoint } from '@/model/geometry';

/** The station of a setup for which neither the file nor the project has coordinates. */
export interface TypedStation {
  name: string;
  position: SpatialPoint;
  instrumentHeight: number;
  /** To the first target. Null orients the setup on a known target, or else as the file does. */
  bearing: number | null;
}

/** `previous` is the station and orientation of the setup before it. */
export type StationAnswer = TypedStation | 'previous' | 'assumed';

/** What the user has chosen for the measurements of an instrument file. */
export interface RawAnswers {
  /** By the line on which the setup starts, and its station's name. */
  stations?: Record<string, StationAnswer>;
  /** Whether to add the setups that only the instrument's coordinates show. */
  shouldRecoverSetups?: boolean;
  /** For a point that the project has under the same name with other coordinates. */
  controlAction?: 'useProject' | 'keepBoth';
  /** Whether a backsight's reading overrides the circle of its station record. */
  isOrientedByReading?: boolean;
  usesGridScale?: boolean;
}

export function getStationKey({ lineNumber, stationName }: RawSetup): string {
  return `${lineNumber} ${stationName}`;
}
