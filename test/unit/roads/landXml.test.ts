import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { alignmentCalculator } from '@/calculators/roads/alignment';
import { completeJob } from '@/core/job';
import { createCentreline } from '@/domain/alignment/centreline';
import { computeElementPose } from '@/domain/alignment/elements';
import { evaluateProfile, listGradeChanges } from '@/domain/alignment/profile';
import { computeDistance } from '@/domain/geometry/plane';
import {
  buildAlignmentContent,
  listAlignmentExportWarnings,
} from '@/formats/export/landxml/alignmentWriter';
import { writeLandXml } from '@/formats/export/landxml/writeDocument';
import { readStatedElement } from '@/formats/landxml/alignmentElements';
import { readAlignments } from '@/formats/landxml/alignmentReader';
import { parseLandXml, readAngle } from '@/formats/landxml/document';
import { createElement, findChild, listElements } from '@/formats/xml/element';
import { parseXml } from '@/formats/xml/parseXml';
import { alignmentSchema } from '@/model/datasets/alignment';

import { computeValid } from '../../support/roads';
import { formatText } from '../../support/traverses/reports';

const LINE = '<Line><Start>0 0</Start><End>100 0</End></Line>';

function getValue(outcome) {
  if (!outcome.ok) throw new Error(`Unexpected failure: ${JSON.stringify(outcome.errors)}`);
  return outcome.value;
}

const wrapDocument = (content, linearUnit = 'meter') =>
  `<LandXML><Units><Metric linearUnit="${linearUnit}"/></Units>${content}</LandXML>`;
const wrapAlignment = (geometry, extra = '') =>
  `<Alignments><Alignment name="007" staStart="1000"><CoordGeom>${geometry}</CoordGeom>${extra}</Alignment></Alignments>`;
const parseText = (text) => completeJob(parseXml(text));
const parseDocument = (text) => {
  const root = parseText(text);
  return root.ok ? parseLandXml(root.value) : root;
};
const readText = (text) => completeJob(readAlignments(getValue(parseDocument(text))));
const readGeometry = (geometry, extra = '') =>
  readText(wrapDocument(wrapAlignment(geometry, extra)))[0].outcome;

function createRoad(options = {}) {
  const road = computeValid(alignmentCalculator, alignmentCalculator.example.texts, options).dataset
    .content;
  road.equations = [{ distance: 400, aheadChainage: 1000 }];
  road.profile[2].curve = { type: 'circle', radius: 3000 };
  road.profile.splice(1, 0, {
    distance: 100,
    z: 44,
    curve: { type: 'parabola', inLength: 20, outLength: 50 },
  });
  return { name: 'Rue "A" <Ø> & \u0007B', content: road };
}

const writeRoads = (roads, lengthUnit) =>
  completeJob(
    writeLandXml(
      { projectName: 'true', lengthUnit, time: 0 },
      completeJob(buildAlignmentContent(roads, lengthUnit)),
    ),
  );

describe('document', () => {
  test('keeps order and text, and decodes character references once', () => {
    const root = getValue(
      parseText('<x:a xmlns:x="u" n="007 &#216;&amp;lt;"><b>007</b><c/><b>1e3</b></x:a>'),
    );
    expect([root.name, root.attributes.n]).toEqual(['a', '007 Ø&lt;']);
    expect(root.children.map(({ name, text }) => name + text)).toEqual(['b007', 'c', 'b1e3']);
  });

  test('expands no declared entity', () => {
    const nestedEntityXml = '<!DOCTYPE a [<!ENTITY x "text"><!ENTITY y "&x;&x;">]><a>&x;&y;</a>';
    expect(parseText(nestedEntityXml).ok).toBe(false);
    expect(parseText('<!DOCTYPE a [<!ENTITY x SYSTEM "entity.txt">]><a>&x;</a>').ok).toBe(false);
  });

  test.each([
    ['', 'invalidXml'],
    [wrapDocument(wrapAlignment(LINE)).slice(0, -23), 'invalidXml'],
    ['<a>'.repeat(20000) + '</a>'.repeat(20000), 'invalidXml'],
    ['<kml/>', 'notLandXml'],
    ['<LandXML/>', 'unknownUnit'],
    [wrapDocument('', 'furlong'), 'unknownUnit'],
  ])('refuses invalid document %#', (text, code) => {
    expect(parseDocument(text)).toMatchObject({ errors: [{ code }] });
  });

  test.each([
    ['radians', `${Math.PI / 4}`, 45],
    ['grads', '50', 45],
    ['decimal dd.mm.ss', '45.3', 45.5],
  ])('reads an angle in %s', (unit, dir, expected) => {
    expect(readAngle(createElement('Line', { dir }), 'dir', unit)).toBeCloseTo(expected, 12);
  });
});

describe('alignment reader', () => {
  test('resolves point references, northing first, in the declared unit', () => {
    const points =
      '<CgPoints><CgPoint name="1">3937 0</CgPoint><CgPoint name="2">3937 7874</CgPoint></CgPoints>';
    const line = '<Line><Start pntRef="1"/><End pntRef="2"/></Line>';
    const [{ name, outcome }] = readText(
      wrapDocument(points + wrapAlignment(line), 'USSurveyFoot'),
    );
    expect(name).toBe('007');
    expect(getValue(outcome).elements).toMatchObject([
      { e: 0, n: expect.closeTo(1200, 9), bearing: 90, length: expect.closeTo(2400, 9) },
    ]);
  });

  test('derives the radius and length of an arc of more than 180°', () => {
    const curve =
      '<Curve rot="cw"><Start>0 0</Start><Center>0 50</Center><End>-50 50</End></Curve>';
    expect(getValue(readGeometry(curve)).elements[0].length).toBeCloseTo(75 * Math.PI, 9);
  });

  test.each([
    [`${LINE}<Spiral spiType="bloss"/>`, '', 'bloss'],
    [`${LINE}<IrregularLine/>`, '', 'IrregularLine is not supported'],
    [`${LINE}<Curve crvType="chord"/>`, '', 'chord'],
    [LINE + LINE, '', 'Element 1 (Line) misses'],
    [LINE.replace('100', '0x10'), '', 'in place of a number'],
    ['', '', 'no horizontal geometry'],
    [
      LINE,
      '<StaEquation staInternal="1050" staAhead="9" staIncrement="decreasing"/>',
      'decreasing',
    ],
    [LINE, '<StaEquation staInternal="50" staAhead="9"/>', 'outside the alignment'],
  ])('refuses invalid alignment %# by name', (geometry, extra, expected) => {
    const outcome = readGeometry(geometry, extra);
    expect(outcome.ok).toBe(false);
    expect(formatText(outcome.errors[0].message)).toContain(expected);
  });

  test('leaves out a profile with an unsupported element, and names it', () => {
    const outcome = readGeometry(
      LINE,
      '<Profile><ProfAlign><PVI>1000 5</PVI><CubicCurve/></ProfAlign></Profile>',
    );
    expect(getValue(outcome).profile).toEqual([]);
    expect(formatText(outcome.warnings[0].message)).toContain('CubicCurve is not supported');
  });
});

describe('alignment writer', () => {
  test.each([
    ['m', 1],
    ['ft', 1],
    ['us-ft', 1],
    ['m', 0.9996],
  ])('keeps positions and levels in %s at factor %d', (unit, combinedFactor) => {
    const road = createRoad({ combinedFactor });
    const [{ name, outcome }] = readText(writeRoads([road], unit));
    expect(name).toBe('Rue "A" <Ø> &  B');
    expect(outcome).toMatchObject({ warnings: [{ code: 'sectionsRead' }] });
    const [original, copy] = [road.content, getValue(outcome)].map(createCentreline);
    for (let distance = 5; distance < 735; distance += 25) {
      const expected = original.computePosition(distance);
      const actual = copy.projectPoint(expected);
      expect(actual.offset).toBeCloseTo(0, 6);
      expect(actual.z).toBeCloseTo(expected.z, 6);
      if (combinedFactor === 1) expect(actual.chainage).toBeCloseTo(expected.chainage, 6);
    }
    expect(listAlignmentExportWarnings([road])).toHaveLength(combinedFactor === 1 ? 0 : 1);
  });
});

const directory = path.join(process.env.REFERENCE_DIR ?? 'test/reference', 'files/landxml');
const readFile = (fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8');
const readCsv = (fileName) =>
  readFile(fileName)
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(',').slice(3).map(Number));
const selectTest = (...fileNames) =>
  fileNames.every((fileName) => fs.existsSync(path.join(directory, fileName))) ? test : test.skip;

describe('reference files', () => {
  const BSI_FILE = 'bsi-stn01-spirals-profile.xml';

  selectTest('.')('every element reaches its stated end within 1 mm', () => {
    const misses = [];
    for (const fileName of fs.readdirSync(directory).filter((name) => name.endsWith('.xml'))) {
      const document = getValue(parseDocument(readFile(fileName)));
      const readings = completeJob(readAlignments(document));
      listElements(document.root, 'Alignments', 'Alignment').forEach((alignment, index) => {
        const sources = listElements(alignment, 'CoordGeom')
          .flatMap(({ children }) => children)
          .filter((child) => findChild(child, 'End'));
        if (sources.length > 0) alignmentSchema.parse(getValue(readings[index].outcome));
        for (const source of sources) {
          const { element, statedEnd } = readStatedElement(source, document);
          const end = element.length > 0 ? computeElementPose(element, element.length, 1) : element;
          misses.push(computeDistance(end, statedEnd));
        }
      });
    }
    expect(misses.length).toBeGreaterThan(0);
    expect(Math.max(...misses)).toBeLessThan(0.001);
  });

  selectTest(BSI_FILE, 'bsi-stn01-horizontal.csv')(
    'the plan matches the published segments',
    () => {
      const centreline = createCentreline(getValue(readText(readFile(BSI_FILE))[0].outcome));
      let distance = 0;
      for (const [e, n, direction, , , length] of readCsv('bsi-stn01-horizontal.csv')) {
        const position = centreline.computePosition(distance);
        expect(computeDistance(position, { e, n })).toBeLessThan(0.0002);
        expect(position.bearing).toBeCloseTo(90 - (direction * 180) / Math.PI, 4);
        distance += length;
      }
    },
  );

  selectTest(BSI_FILE, 'bsi-stn01-vertical.csv')(
    'the profile matches the published segments',
    () => {
      const changes = listGradeChanges(getValue(readText(readFile(BSI_FILE))[0].outcome).profile);
      const spans = changes.flatMap((change) => change.spans);
      readCsv('bsi-stn01-vertical.csv').forEach(
        ([distance, length, level, startGrade, endGrade], index) => {
          expect(spans[index].startDistance).toBeCloseTo(distance, 3);
          expect(evaluateProfile(changes, distance).z).toBeCloseTo(level, 4);
          expect(evaluateProfile(changes, distance).grade).toBeCloseTo(startGrade, 6);
          expect(evaluateProfile(changes, distance + length - 0.001).grade).toBeCloseTo(
            endGrade,
            6,
          );
        },
      );
    },
  );

  selectTest('sdms-mountain-road-spirals.xml')('a list of PIs gives its stated length', () => {
    const [{ outcome }] = readText(readFile('sdms-mountain-road-spirals.xml'));
    expect(createCentreline(getValue(outcome)).length).toBeCloseTo(8458.99506 * 0.3048, 3);
  });

  selectTest('freecad-station-equations.xml')(
    'curves given by their PIs are laid out unless inconsistent',
    () => {
      const readings = readText(readFile('freecad-station-equations.xml'));
      // The third alignment's bearings differ by 45.3275°, but its length and radius by 45.0275°.
      expect(readings.map(({ outcome }) => outcome.ok)).toEqual([true, true, false]);
      const road = getValue(readings[0].outcome);
      expect(createCentreline(road).projectPoint(road.elements[5]).chainage).toBeCloseTo(
        53847.6272 * 0.3048,
        3,
      );
    },
  );

  selectTest('LandXML-1.2.xsd').each(['m', 'us-ft'])(
    'output in %s is valid against the XSD',
    (unit) => {
      const schemaPath = path.join(directory, 'LandXML-1.2.xsd');
      const input = writeRoads([createRoad(), createRoad()], unit);
      const result = spawnSync('xmllint', ['--noout', '--nonet', '--schema', schemaPath, '-'], {
        input,
        encoding: 'utf8',
      });
      expect(result.error).toBeUndefined();
      expect(result.stderr).toContain('- validates');
    },
  );
});
