import { normalizeBearing } from '@/core/angles';
import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { repeatInSlices } from '@/core/slices';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';
import { type PointingRole, type SightCorrections } from '@/model/fieldBook';
import type { SpatialPoint } from '@/model/geometry';

import { findChild, getChildText, listElements, type XmlElement } from '../../xml/element';
import { RecordReader } from '../RecordReader';
import {
  createPosition,
  parseAngleField,
  parseNumberField,
  RecordError,
  requireField,
} from '../recordValues';

const ROLES = new Map<string, PointingRole>([
  ['BackSight', 'backsight'],
  ['Check', 'check'],
]);

function parseChildNumber(parent: XmlElement | undefined, name: string): number | null {
  return parseNumberField(getChildText(parent, name));
}

function parseChildAngle(parent: XmlElement | undefined, name: string): number | null {
  return parseAngleField(getChildText(parent, name), 'decimal');
}

function parseGrid(grid: XmlElement | undefined): SpatialPoint | null {
  return createPosition(
    parseChildNumber(grid, 'East'),
    parseChildNumber(grid, 'North'),
    parseChildNumber(grid, 'Elevation'),
  );
}

function parseCorrections(
  station: XmlElement,
  atmosphere: XmlElement | undefined,
): Partial<SightCorrections> {
  const isApplied = (name: string): boolean => getChildText(atmosphere, name) !== 'false';
  const coefficient = isApplied('ApplyRefractionCorrection')
    ? (parseChildNumber(atmosphere, 'RefractionCoefficient') ?? DEFAULT_REFRACTION_COEFFICIENT)
    : 0;
  return {
    ppm: isApplied('ApplyPPMToRawDistances') ? (parseChildNumber(atmosphere, 'PPM') ?? 0) : 0,
    refractionCoefficient: isApplied('ApplyEarthCurvatureCorrection') ? coefficient : null,
    scaleFactor: parseChildNumber(station, 'ScaleFactor'),
  };
}

/** Values are in metres and decimal degrees, whatever the job displays. */
class JobXmlParser {
  private readonly recordsById: Map<string | undefined, XmlElement>;
  private station: XmlElement | undefined;
  private backBearing: XmlElement | undefined;

  constructor(
    private readonly reader: RecordReader,
    records: readonly XmlElement[],
  ) {
    this.recordsById = new Map(records.map((record) => [record.attributes.ID, record]));
  }

  parsePoint(record: XmlElement): void {
    const { reader } = this;
    const { survey } = reader;
    const name = getChildText(record, 'Name');
    const circle = findChild(record, 'Circle');
    if (getChildText(record, 'Deleted') === 'true')
      throw new RecordError(msg('It was deleted in the controller'));
    // A mean turned angle repeats pointings that the file also holds.
    if (findChild(record, 'MTA')) return;
    if (circle) {
      this.parseObservation(record, circle);
      return;
    }
    const position = parseGrid(findChild(record, 'Grid') ?? findChild(record, 'ComputedGrid'));
    const method = getChildText(record, 'Method');
    if (position && getChildText(record, 'Classification') === 'Averaged') {
      this.applyAverage(name, position);
      return;
    }
    // A resection gives its station after its pointings.
    if (position && method.includes('Resection') && name === survey.setup.stationName)
      survey.setup.stationPosition = position;
    else if (position) survey.addPoint(name, getChildText(record, 'Code'), position);
    else if (method !== 'AzimuthOnly') reader.skipRecord(msg('It has no grid coordinates'));
  }

  /** The controller computes the whole job from a point's average, in place of its keyed coordinates. */
  private applyAverage(name: string, position: SpatialPoint): void {
    const point = this.reader.survey.points.findLast((candidate) => candidate.name === name);
    if (!point) return;
    Object.assign(point, position);
    this.reader.notes.push(msg("{name} has the controller''s averaged coordinates", { name }));
  }

  private findLinkedRecord(record: XmlElement, linkName: string): XmlElement | undefined {
    return this.recordsById.get(getChildText(record, linkName));
  }

  private selectSetup(record: XmlElement): void {
    const { survey } = this.reader;
    const station = requireField(this.findLinkedRecord(record, 'StationID'));
    if (station !== this.station) {
      survey.startSetup(getChildText(station, 'StationName')).instrumentHeight =
        parseChildNumber(station, 'TheodoliteHeight') ?? 0;
      survey.setCorrections(
        parseCorrections(station, this.findLinkedRecord(station, 'AtmosphereID')),
      );
      this.station = station;
      this.backBearing = undefined;
    }
    const backBearing = this.findLinkedRecord(record, 'BackBearingID');
    if (!backBearing || backBearing === this.backBearing) return;
    const circle =
      parseChildAngle(backBearing, 'Face1HorizontalCircle') ??
      (parseChildAngle(backBearing, 'Face2HorizontalCircle') ?? 180) - 180;
    const bearing = normalizeBearing(
      circle + (parseChildAngle(backBearing, 'OrientationCorrection') ?? 0),
    );
    survey.setOrientation({
      backsightName: getChildText(backBearing, 'BackSight'),
      bearing,
      circle,
    });
    this.backBearing = backBearing;
  }

  private parseObservation(record: XmlElement, circle: XmlElement): void {
    const { survey } = this.reader;
    this.selectSetup(record);
    const target = this.findLinkedRecord(record, 'TargetID');
    const prismConstant = parseChildNumber(target, 'PrismConstant');
    const recordedPosition = parseGrid(findChild(record, 'ComputedGrid'));
    survey.setTargetHeight(parseChildNumber(target, 'TargetHeight') ?? 0);
    const role = ROLES.get(getChildText(record, 'Classification')) ?? 'shot';
    const pointing = survey.addPointing(
      role,
      getChildText(record, 'Name'),
      getChildText(record, 'Code'),
      {
        direction: requireField(parseChildAngle(circle, 'HorizontalCircle')),
        zenith: parseChildAngle(circle, 'VerticalCircle'),
        distance: parseChildNumber(circle, 'EDMDistance'),
      },
    );
    pointing.recordedPosition = recordedPosition;
    if (prismConstant) pointing.prismConstant = prismConstant;
    if (findChild(record, 'Features')) this.reader.unusedFields.add('Features');
  }
}

export function readJobXml(root: XmlElement, reader: RecordReader): Job<void> {
  const records = findChild(root, 'FieldBook')?.children ?? [];
  const parser = new JobXmlParser(reader, records);
  const pointRecords = records.filter(({ name }) => name === 'PointRecord');
  const points = pointRecords.length > 0 ? pointRecords : listElements(root, 'Reductions', 'Point');
  reader.commentCount = records.filter(({ name }) => name === 'NoteRecord').length;
  return repeatInSlices(points.length, (index) => {
    const point = points[index];
    reader.readRecord(point.lineNumber ?? 1, `${point.name} ${getChildText(point, 'Name')}`, () =>
      parser.parsePoint(point),
    );
  });
}
