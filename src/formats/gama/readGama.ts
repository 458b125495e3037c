import type { ByteSource } from '@/core/byteSource';
import { type Job, type JobOptions, runJob, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { mapInSlices } from '@/core/slices';
import {
  COORDINATE_KINDS,
  type CoordinateRole,
  type CovarianceBlock,
  hasPlanPosition,
  isAngular,
  type Network,
  type NetworkObservation,
  type NetworkPoint,
  type ObservationKind,
  VECTOR_KINDS,
} from '@/domain/network/network';

import { ImportError } from '../import/fileContents';
import { parseDecimal } from '../import/parseDecimal';
import { SourceFile } from '../import/SourceFile';
import { createElement, findChild, listElements, type XmlElement } from '../xml/element';
import { findRootName, parseXmlFile, XML_PARSING_SHARE } from '../xml/xmlFile';
import { GAMA_ELEMENT_NAMES, METRES_PER_MILLIMETRE } from './gamaUnits';
import {
  readCovarianceBlocks,
  readGamaAngle,
  readOptionalNumber,
  readRequiredNumber,
  rejectElement,
} from './gamaValues';

const MAX_GAMA_BYTES = 20_000_000;
const MAX_NETWORK_POINT_COUNT = 20_000;
const MAX_OBSERVATION_COUNT = 200_000;

const KINDS_BY_ELEMENT = new Map(
  Object.entries(GAMA_ELEMENT_NAMES).map(([kind, name]) => [name, kind as ObservationKind]),
);
const DEFAULT_SIGMA_NAMES: Partial<Record<ObservationKind, string>> = {
  direction: 'direction-stdev',
  angle: 'angle-stdev',
  azimuth: 'azimuth-stdev',
  zenith: 'zenith-angle-stdev',
};
const AXIS_KEYS = ['e', 'n', 'z'] as const;

/** One of the file's x, y and z, as an index of E, N and Z with a sign. */
interface FileAxis {
  name: string;
  index: number;
  sign: number;
}

function readAxes(element: XmlElement): FileAxis[] {
  const letters = element.attributes['axes-xy']?.toLowerCase() ?? 'ne';
  if (!/^([ns][ew]|[ew][ns])$/.test(letters))
    rejectElement(element, msg('“{name}” has an unknown value', { name: 'axes-xy' }));
  const planAxes = ['x', 'y'].map((name, order) => ({
    name,
    index: 'ew'.includes(letters[order]) ? 0 : 1,
    sign: 'ne'.includes(letters[order]) ? 1 : -1,
  }));
  return [...planAxes, { name: 'z', index: 2, sign: 1 }];
}

function readRole(
  { attributes: { fix = '', adj = '' } }: XmlElement,
  letter: string,
): CoordinateRole | null {
  if (fix.toLowerCase().includes(letter)) return 'fixed';
  if (adj.includes(letter)) return 'adjusted';
  return adj.includes(letter.toUpperCase()) ? 'datum' : null;
}

class GamaReader {
  readonly points: NetworkPoint[] = [];
  readonly observations: NetworkObservation[] = [];
  readonly covariances: CovarianceBlock[] = [];
  private readonly indicesByName = new Map<string, number>();
  private readonly axes: FileAxis[];
  private readonly angleSign: number;
  private setCount = 0;

  /** `unitSigma` is in millimetres for one kilometre of levelling. */
  constructor(
    network: XmlElement,
    private readonly unitSigma: number,
  ) {
    this.axes = readAxes(network);
    this.angleSign = network.attributes.angles?.toLowerCase() === 'right-handed' ? -1 : 1;
  }

  /** A later element adds to an earlier one. An observed coordinate replaces none. */
  readPoint(element: XmlElement, isObserved = false): number {
    const pointIndex = this.findPointIndex(element, 'id');
    const point = this.points[pointIndex];
    for (const { name, index, sign } of this.axes) {
      const value = readOptionalNumber(element, name);
      if (value !== null && !(isObserved && point[AXIS_KEYS[index]] !== null))
        point[AXIS_KEYS[index]] = sign * value + 0;
    }
    point.horizontal = readRole(element, 'x') ?? point.horizontal;
    point.vertical = readRole(element, 'z') ?? point.vertical;
    return pointIndex;
  }

  /** `section` holds the default standard deviations. */
  readCluster(cluster: XmlElement, section: XmlElement): void {
    const { observations } = this;
    const firstIndex = observations.length;
    const units: number[] = [];
    const elements: XmlElement[] = [];
    for (const element of cluster.children) {
      const kind = KINDS_BY_ELEMENT.get(element.name);
      if (kind) units.push(this.readScalar(kind, element, cluster, section));
      else if (element.name === 'vec' || element.name === 'point')
        units.push(...this.readComponents(element));
      else if (element.name !== 'cov-mat')
        rejectElement(element, msg('“{name}” is not a Gama observation', { name: element.name }));
      while (elements.length < units.length) elements.push(element);
    }
    if (findChild(cluster, 'direction')) this.setCount++;
    const matrixElement = findChild(cluster, 'cov-mat');
    for (const { startIndex, matrix } of matrixElement
      ? readCovarianceBlocks(matrixElement, units)
      : []) {
      matrix.forEach(
        (row, index) =>
          (observations[firstIndex + startIndex + index].sigma = Math.sqrt(row[index])),
      );
      if (matrix.length > 1) this.covariances.push({ startIndex: firstIndex + startIndex, matrix });
    }
    const unweighted = elements.find((_, index) => !(observations[firstIndex + index].sigma > 0));
    if (unweighted)
      rejectElement(unweighted, msg('The observation needs a standard deviation above 0'));
    if (observations.length > MAX_OBSERVATION_COUNT)
      rejectElement(cluster, msg('The network has more than 200,000 observations'));
  }

  private findPointIndex(element: XmlElement, attributeName: string, defaultName?: string): number {
    const name =
      element.attributes[attributeName] ||
      defaultName ||
      rejectElement(element, msg('“{name}” is missing', { name: attributeName }));
    const index = this.indicesByName.get(name);
    if (index !== undefined) return index;
    if (this.points.length === MAX_NETWORK_POINT_COUNT)
      rejectElement(element, msg('The network has more than 20,000 points'));
    this.indicesByName.set(name, this.points.length);
    return (
      this.points.push({ name, e: null, n: null, z: null, horizontal: null, vertical: null }) - 1
    );
  }

  private readEnds(element: XmlElement, stationName?: string): { from: number; to: number } {
    const from = this.findPointIndex(element, 'from', stationName);
    const to = this.findPointIndex(element, element.name === 'angle' ? 'fs' : 'to');
    return from === to
      ? rejectElement(element, msg('The observation starts and ends at the same point'))
      : { from, to };
  }

  private readDefaultSigma(
    kind: ObservationKind,
    value: number,
    element: XmlElement,
    section: XmlElement,
  ): number {
    const attributeName = DEFAULT_SIGMA_NAMES[kind];
    if (attributeName) return readOptionalNumber(section, attributeName) ?? NaN;
    if (kind === 'heightDifference')
      return this.unitSigma * Math.sqrt(readOptionalNumber(element, 'dist') ?? NaN);
    const [constant, factor = 0, exponent = 1] = (section.attributes['distance-stdev'] ?? '')
      .split(/\s+/)
      .map(parseDecimal);
    return constant + factor * (value / 1000) ** exponent;
  }

  /** Returns the signed unit of the observation's standard deviation. */
  private readScalar(
    kind: ObservationKind,
    element: XmlElement,
    cluster: XmlElement,
    section: XmlElement,
  ): number {
    const { value, sigmaUnit } = isAngular(kind)
      ? readGamaAngle(element)
      : { value: readRequiredNumber(element, 'val'), sigmaUnit: METRES_PER_MILLIMETRE };
    if ((kind === 'distance' || kind === 'slopeDistance') && value <= 0)
      rejectElement(element, msg('A distance must be more than 0'));
    const sigma =
      sigmaUnit *
      (readOptionalNumber(element, 'stdev') ??
        this.readDefaultSigma(kind, value, element, section));
    const isReversed = kind === 'zenith' ? value > 180 : isAngular(kind) && this.angleSign < 0;
    const { from, to } = this.readEnds(element, cluster.attributes.from);
    const observation: NetworkObservation = {
      kind,
      from,
      to,
      value: isReversed ? 360 - value : value,
      sigma,
    };
    if (kind === 'direction') observation.setIndex = this.setCount;
    if (kind === 'angle') observation.backsight = this.findPointIndex(element, 'bs');
    if (kind === 'zenith' || kind === 'slopeDistance')
      observation.heightOffset = readHeightOffset(element, readOptionalNumber(cluster, 'from_dh'));
    this.observations.push(observation);
    return isReversed ? -sigmaUnit : sigmaUnit;
  }

  /** Reads a vector or observed coordinates. Returns the signed unit of each component. */
  private readComponents(element: XmlElement): number[] {
    const isVector = element.name === 'vec';
    const pointIndex = isVector ? -1 : this.readPoint(element, true);
    const ends = isVector ? this.readEnds(element) : { from: pointIndex, to: pointIndex };
    const { x, y, z } = element.attributes;
    return this.axes.flatMap(({ name, index, sign }) => {
      if (!isVector && !(name === 'z' ? z : x || y)) return [];
      const value = readRequiredNumber(element, isVector ? `d${name}` : name);
      const kind = (isVector ? VECTOR_KINDS : COORDINATE_KINDS)[index];
      const offset = kind === 'heightDifference' ? readHeightOffset(element, null) : 0;
      this.observations.push({ kind, ...ends, value: sign * value - offset, sigma: NaN });
      return sign * METRES_PER_MILLIMETRE;
    });
  }
}

function readHeightOffset(element: XmlElement, instrumentHeight: number | null): number {
  return (
    (readOptionalNumber(element, 'to_dh') ?? 0) -
    (readOptionalNumber(element, 'from_dh') ?? instrumentHeight ?? 0)
  );
}

function* readNetwork(file: SourceFile): Job<Network> {
  const root =
    findRootName(file) === 'gama-local'
      ? yield* scaleProgress(parseXmlFile(file), 0, XML_PARSING_SHARE)
      : undefined;
  const network = findChild(root, 'network');
  if (!network) throw new ImportError(msg('This is not a GNU Gama network file (gama-local XML)'));
  const parameters = listElements(network, 'parameters').reduce(
    (merged, element) => ({
      ...element,
      attributes: { ...merged.attributes, ...element.attributes },
    }),
    createElement('parameters'),
  );
  const reader = new GamaReader(network, readOptionalNumber(parameters, 'sigma-apr') ?? 10);
  for (const section of listElements(network, 'points-observations')) {
    const reading = mapInSlices(section.children, (element) =>
      element.name === 'point' ? reader.readPoint(element) : reader.readCluster(element, section),
    );
    yield* scaleProgress(reading, XML_PARSING_SHARE, 1);
  }
  const { points, observations, covariances } = reader;
  if (observations.length === 0) throw new ImportError(msg('The file has no observations'));
  const blankPoint = points.find(
    (point) =>
      (point.horizontal === 'fixed' && !hasPlanPosition(point)) ||
      (point.vertical === 'fixed' && point.z === null),
  );
  if (blankPoint)
    throw new ImportError(msg('Fixed point {name} lacks a coordinate', { name: blankPoint.name }));
  return {
    points,
    observations,
    covariances,
    varianceScaling:
      parameters.attributes['sigma-act']?.toLowerCase() === 'apriori' ? 'never' : 'always',
  };
}

/** Reads the input XML of gama-local, and converts its axes and angles to E, N and clockwise degrees. */
export function* readGama(content: Uint8Array | string): Job<Outcome<Network>> {
  try {
    return createSuccess(yield* readNetwork(new SourceFile(content)));
  } catch (error) {
    if (error instanceof ImportError) return createFailure('invalidFile', [], error.reason);
    throw error;
  }
}

export async function readGamaFile(
  file: ByteSource,
  options?: JobOptions,
): Promise<Outcome<Network>> {
  return file.size > MAX_GAMA_BYTES
    ? createFailure('limit', [], msg('The file is larger than 20 MB. Split the network'))
    : runJob(readGama(await file.readBytes()), options);
}
