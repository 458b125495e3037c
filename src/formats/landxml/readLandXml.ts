import { type Job, scaleProgress } from '@/core/job';
import { msg, type RichText, t } from '@/core/message';

import { createContents, createFilePoint, type FileContents } from '../import/fileContents';
import { findChild, listDescendants, listElements, type XmlElement } from '../xml/element';
import { createXmlReader, requireSuccess } from '../xml/xmlFile';
import { readAlignments } from './alignmentReader';
import { type LandXmlDocument, LandXmlError, parseLandXml, readPoint } from './document';
import { readPolylines, readSourceLine } from './lineworkReader';
import { readSurface } from './surfaceReader';

const POINTS_PER_STEP = 500;
const UNREAD_SECTION_REASONS = new Map([
  ['Survey', msg('Raw observations are not imported')],
  ['PipeNetworks', msg('Pipe networks are not imported')],
  ['Roadways', msg('Roadway models are not imported')],
  ['GradeModel', msg('Grade models are not imported')],
  ['Monuments', msg('Monument records are not imported')],
]);

function reportElement(contents: FileContents, element: XmlElement, reason: RichText): void {
  const subject = `${element.name} ${element.attributes.name ?? ''}`.trim();
  contents.unreadItems.push({ lineNumber: element.lineNumber ?? null, subject, reason });
}

function reportError(contents: FileContents, element: XmlElement, error: unknown): void {
  if (!(error instanceof LandXmlError)) throw error;
  reportElement(contents, element, error.reason);
}

function readDeclaredSystem(root: XmlElement): string | null {
  const attributes = findChild(root, 'CoordinateSystem')?.attributes ?? {};
  const { epsgCode, ogcWktCode = '', horizontalCoordinateSystemName, name, desc } = attributes;
  const wktCode = /^PROJCS.*AUTHORITY\["EPSG", ?"?(\d+)"?\]\]$/.exec(ogcWktCode)?.[1];
  const code = Number(epsgCode?.replace(/^EPSG:/i, '')) || wktCode;
  return code ? `EPSG:${code}` : horizontalCoordinateSystemName || name || desc || null;
}

function* addPoints(contents: FileContents, document: LandXmlDocument): Job<void> {
  const elements = listDescendants(document.root, 'CgPoint');
  for (const [index, element] of elements.entries()) {
    if (index % POINTS_PER_STEP === 0) yield index / elements.length;
    const { pntRef = '', name = pntRef, oID, code, desc } = element.attributes;
    // A point group lists its members again as references.
    if (element.text === '' && name === pntRef && document.pointsByName.has(name)) continue;
    try {
      const point = readPoint(element, document);
      if (!point) throw new LandXmlError(msg('It has no grid coordinates'));
      const { e, n, z: height } = point;
      const { lineNumber } = element;
      contents.points.push(
        createFilePoint({ name: name || oID, code: code || desc, e, n, height, lineNumber }),
      );
    } catch (error) {
      reportError(contents, element, error);
    }
  }
}

function* addLines(contents: FileContents, document: LandXmlDocument): Job<void> {
  const parcels = listDescendants(document.root, 'Parcel');
  const elements = parcels.concat(listElements(document.root, 'PlanFeatures', 'PlanFeature'));
  contents.parcelCount = parcels.length;
  for (const [index, element] of elements.entries()) {
    yield index / elements.length;
    const { name = '' } = element.attributes;
    const layer = element.name === 'Parcel' ? 'Parcels' : t('Plan features');
    try {
      for (const polyline of readPolylines(element, document)) {
        contents.lines.push({ name, layer, ...polyline });
      }
    } catch (error) {
      reportError(contents, element, error);
    }
  }
}

function* addAlignments(contents: FileContents, document: LandXmlDocument): Job<void> {
  const elements = listElements(document.root, 'Alignments', 'Alignment');
  const readings = yield* readAlignments(document);
  contents.alignmentCount = readings.length;
  readings.forEach(({ name, outcome }, index) => {
    if (!outcome.ok) {
      reportElement(contents, elements[index], outcome.errors[0].message);
      return;
    }
    contents.alignments.push({ name, content: outcome.value });
    for (const { message } of outcome.warnings) contents.notes.push([`${name}: `, message].flat());
  });
}

/** The breaklines, boundaries and contours from which the surface `element` was built become lines. */
function* addSourceLines(
  contents: FileContents,
  element: XmlElement,
  surfaceName: string,
  document: LandXmlDocument,
): Job<void> {
  for (const source of listElements(element, 'SourceData').flatMap(({ children }) => children)) {
    const isLinework = ['Breaklines', 'Boundaries', 'Contours'].includes(source.name);
    for (const line of isLinework ? source.children.filter(({ name }) => name !== 'Feature') : []) {
      yield 0;
      try {
        contents.lines.push({
          name: line.attributes.name ?? '',
          layer: `${surfaceName} ${source.name}`,
          ...readSourceLine(line, document),
        });
      } catch (error) {
        reportError(contents, line, error);
      }
    }
  }
}

function* addSurfaces(contents: FileContents, document: LandXmlDocument): Job<void> {
  const elements = listElements(document.root, 'Surfaces', 'Surface');
  contents.surfaceCount = elements.length;
  for (const [index, element] of elements.entries()) {
    const name = element.attributes.name || t('Surface {number}', { number: index + 1 });
    yield* scaleProgress(
      addSourceLines(contents, element, name, document),
      index / elements.length,
      index / elements.length,
    );
    try {
      const job = readSurface(element, document);
      const share = 1 / elements.length;
      const content = yield* scaleProgress(job, index * share, (index + 1) * share);
      contents.surfaces.push({ name, content });
    } catch (error) {
      reportError(contents, element, error);
    }
  }
}

/** Reads points, parcels, plan features, alignments and surfaces. */
function* readLandXml(document: LandXmlDocument): Job<FileContents> {
  const { root, metresPerUnit } = document;
  const declaredSystem = readDeclaredSystem(root);
  const contents = createContents('LandXML', { metresPerUnit, declaredSystem });
  const unscaledDocument = { ...document, metresPerUnit: 1 };
  yield* scaleProgress(addPoints(contents, unscaledDocument), 0, 0.4);
  yield* scaleProgress(addLines(contents, unscaledDocument), 0.4, 0.5);
  yield* scaleProgress(addAlignments(contents, document), 0.5, 0.6);
  yield* scaleProgress(addSurfaces(contents, unscaledDocument), 0.6, 1);
  for (const section of root.children) {
    const reason = UNREAD_SECTION_REASONS.get(section.name);
    if (reason && section.children.length > 0) reportElement(contents, section, reason);
  }
  return contents;
}

export const landXmlReader = createXmlReader(['LandXML'], (root) =>
  readLandXml(requireSuccess(parseLandXml(root))),
);
