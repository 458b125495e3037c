import { alignmentCalculator } from '@/calculators/roads/alignment';
import { crossSectionsCalculator } from '@/calculators/roads/crossSections';
import { completeJob } from '@/core/job';
import { createCentreline } from '@/domain/alignment/centreline';
import { interpolateLevel } from '@/domain/earthworks/crossSection';
import { computeRoadSection } from '@/domain/roads/roadSection';
import { scaleRoad } from '@/domain/roads/scaleRoad';
import { computeSectionLevel, createRoadFormation } from '@/domain/roads/sectionLevels';
import { buildAlignmentContent } from '@/formats/export/landxml/alignmentWriter';
import { writeLandXml } from '@/formats/export/landxml/writeDocument';
import { readAlignments } from '@/formats/landxml/alignmentReader';
import { parseLandXml } from '@/formats/landxml/document';
import { parseXml } from '@/formats/xml/parseXml';
import { alignmentSchema } from '@/model/datasets/alignment';

import { createRandom } from '../../support/random';
import { computeValid, getTableRows, linkAlignment } from '../../support/roads';

// North for 200 m, then a quarter circle to the right and one to the left, each 314.159 m long.
const GEOMETRY = `<CoordGeom><Line><Start>0 0</Start><End>200 0</End></Line>
<Curve rot="cw"><Start>200 0</Start><Center>200 200</Center><End>400 200</End></Curve>
<Curve rot="ccw"><Start>400 200</Start><Center>600 200</Center><End>600 400</End></Curve></CoordGeom>`;
const PROFILE = '<Profile><ProfAlign><PVI>1000 50</PVI><PVI>1900 50</PVI></ProfAlign></Profile>';

function readRoad(content, linearUnit = 'meter') {
  const text = `<LandXML><Units><Metric linearUnit="${linearUnit}"/></Units><Alignments><Alignment name="Ground Lane" staStart="1000">${GEOMETRY}${content}</Alignment></Alignments></LandXML>`;
  return readDocument(text);
}

function readDocument(text) {
  const [{ outcome }] = completeJob(
    readAlignments(parseLandXml(completeJob(parseXml(text)).value).value),
  );
  return {
    alignment: alignmentSchema.parse(outcome.value),
    codes: outcome.warnings.map(({ code }) => code),
  };
}

function writeAndRead(content, lengthUnit = 'm') {
  const elements = completeJob(buildAlignmentContent([{ name: 'Road', content }], lengthUnit));
  return readDocument(
    completeJob(writeLandXml({ projectName: 'Site', lengthUnit, time: 0 }, elements)),
  );
}

/** The offset and level of each left string, then of each right one, to the millimetre. */
function listStrings(alignment, distance) {
  const { left, right } = computeRoadSection(
    alignment.road,
    distance,
    createCentreline(alignment).computePosition(distance).z,
  );
  return [...left.strings, ...right.strings].flatMap(({ offset, level }) =>
    [offset, level].map((value) => Number(value.toFixed(3))),
  );
}

const writeSurface = (name, points, desc = '') =>
  `<CrossSectSurf name="${name}" desc="${desc}" state="proposed"><PntList2D>${points}</PntList2D></CrossSectSurf>`;
const writeSections = (sections, name = 'Ground Lane') =>
  `<CrossSects name="${name}">${Object.entries(sections)
    .map(([station, content]) => `<CrossSect sta="${station}">${content}</CrossSect>`)
    .join('')}</CrossSects>`;
const writeSuperelevation = (values) =>
  `<Superelevation>${Object.entries(values)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('')}</Superelevation>`;

describe('cross-sections', () => {
  const listSections = writeSections({
    1000: writeSurface('Top', '-4 49.9 0 50 4 49.9'),
    1020: writeSurface('Top', '-4 51.1 0 51 6 50.7'),
  });

  test('lists of points give strings, and the profile where there is none', () => {
    const { alignment } = readRoad(listSections);
    expect(listStrings(alignment, 10)).toEqual([4, 50.5, 5, 50.3]);
    expect(computeRoadSection(alignment.road, 21, 0)).toBeNull();
    expect(scaleRoad(alignment.road, 0.001).templates[1].right.strings[0].width).toBeCloseTo(
      0.006,
      12,
    );
  });

  test('a station that is given twice is a step', () => {
    const { alignment, codes } = readRoad(
      PROFILE +
        listSections +
        writeSections({
          1020: writeSurface('Top', '-2 49.5 2 49.5'),
          1040: writeSurface('Top', '-2 49.5 2 49.5'),
        }),
    );
    expect([10, 21].map((distance) => listStrings(alignment, distance))).toEqual([
      [4, 50.5, 5, 50.3],
      [2, 49.5, 2, 49.5],
    ]);
    expect(codes).toEqual(['sectionsRead', 'sectionsLifted']);
  });

  test('one element for each vertex gives named strings, a batter, a layer and the ground', () => {
    const vertices = [
      ['TIE', '-8 51.9'],
      ['EP', '-4 49.9'],
      ['CENTER', '0 50'],
      ['EP', '4 49.9'],
      ['TIE', '8 51.9'],
    ];
    const design = vertices
      .map(([code, point]) => writeSurface(`SURFACE-${code}`, point, code))
      .join('');
    const subgrade = ['-4 49.9', '-4 49.6', '-0.001 49.7', '0.001 49.7', '4 49.6', '4 49.9']
      .map((point) => writeSurface('SUBGRADE1', point, '1'))
      .join('');
    const ground = ['-20 51.9', '20 51.9'].map((point) => writeSurface('SURFACE', point)).join('');
    const { alignment, codes } = readRoad(
      PROFILE +
        writeSections({ 1010: ground }, 'Ground Lane-EX') +
        writeSections({ 1010: subgrade + design }, 'Ground Lane-FN'),
    );
    expect(codes).toEqual(['sectionsRead']);
    expect(alignment.road).toMatchObject({
      strings: [{ name: 'EP' }],
      layers: [{ name: 'SUBGRADE1' }],
    });
    const texts = { centreline: 'alignment', source: 'imported', formation: 'road' };
    const [section] = getTableRows(
      computeValid(crossSectionsCalculator, texts, linkAlignment(alignment)).report,
      'sections',
    );
    expect(section.left_catch_offset).toBeCloseTo(-8, 9);
    expect(section.cut_area).toBeCloseTo(8 * 2.25 + 4 * 2, 9);
  });

  test('design surfaces are joined across their sides, and closed shapes are reported', () => {
    const writeSide = (side, offset) =>
      `<DesignCrossSectSurf name="Top" side="${side}"><CrossSectPnt>0 50</CrossSectPnt><CrossSectPnt code="CH">${offset} 49.9</CrossSectPnt><CrossSectPnt code="TK">${offset} 50.05</CrossSectPnt></DesignCrossSectSurf>`;
    const content = `${writeSide('left', -3)}${writeSide('right', 4)}<DesignCrossSectSurf name="Pave" closedArea="true"/>`;
    const { alignment, codes } = readRoad(PROFILE + writeSections({ 1010: content }));
    expect(listStrings(alignment, 10)).toEqual([3, 49.9, 3, 50.05, 4, 49.9, 4, 50.05]);
    expect(codes).toContain('unreadSurface');
  });

  test.each([
    [{ 1010: writeSurface('Top', '-4 -0.1 0 0 4 -0.1') }, 'sectionsOffProfile'],
    [{ 1010: writeSurface('Top', '-4 49.9 0') }, 'sectionsRefused'],
    [{ 10: writeSurface('Top', '-4 49.9 4 49.9') }, 'sectionsOmitted'],
  ])('keeps the centreline and reports faulty sections %#', (sections, expectedCode) => {
    const { alignment, codes } = readRoad(PROFILE + writeSections(sections));
    expect([alignment.road, codes]).toEqual([undefined, [expectedCode]]);
  });
});

describe('superelevation', () => {
  const ENTRY = { BeginRunoutSta: 1140, BeginRunoffSta: 1160, FullSuperSta: 1220, RunoffSta: 1450 };
  const EXIT = { StartofRunoutSta: 1510, EndofRunoutSta: 1530 };

  /** The edge levels of a road with 10 m lanes at -2%. */
  function listEdgeLevels(curves, distances) {
    const { alignment } = readRoad(PROFILE + curves.map(writeSuperelevation).join(''));
    const texts = {
      source: 'alignment',
      strings: [{ kind: 'lane', width: '10', crossfall: '-2' }],
    };
    const road = computeValid(alignmentCalculator, texts, linkAlignment(alignment)).dataset.content;
    return distances.map((distance) =>
      listStrings(road, distance).filter((_, index) => index % 2 === 1),
    );
  }

  test.each([6, -6, 0.06])(
    'a rate of %d lowers the inside of the curve once the crown is removed',
    (FullSuperelev) => {
      expect(
        listEdgeLevels(
          [{ ...ENTRY, ...EXIT, FullSuperelev }, {}],
          [100, 160, 180, 200, 300, 510, 700],
        ),
      ).toEqual([
        [49.8, 49.8],
        [50, 49.8],
        [50.2, 49.8],
        [50.4, 49.6],
        [50.6, 49.4],
        [50, 49.8],
        [49.8, 49.8],
      ]);
    },
  );

  test('reverse curves with no crown between them rotate as one plane', () => {
    const second = {
      BeginRunoffSta: 1510,
      FullSuperSta: 1570,
      FullSuperelev: 6,
      RunoffSta: 1700,
      EndofRunoutSta: 1780,
    };
    expect(
      listEdgeLevels(
        [{ ...ENTRY, FullSuperelev: 6, StartofRunoutSta: 1510 }, second],
        [500, 510, 600],
      ),
    ).toEqual([
      [50.1, 49.9],
      [50, 50],
      [49.4, 50.6],
    ]);
  });

  test('is written again while the road has no template', () => {
    const curves = [
      { ...ENTRY, ...EXIT, FullSuperelev: 6 },
      {
        BeginRunoutSta: 1540,
        FullSuperSta: 1570,
        FullSuperelev: 3,
        RunoffSta: 1700,
        AdverseSE: 'adverse',
      },
    ];
    const { alignment } = readRoad(curves.map(writeSuperelevation).join(''));
    expect(alignment.road.superelevation).toHaveLength(9);
    expect(writeAndRead(alignment).alignment.road).toEqual(alignment.road);
  });

  test('a curve without its stations is reported', () => {
    expect(readRoad(writeSuperelevation({ FullSuperelev: 6 })).codes).toEqual([
      'superelevationRefused',
    ]);
  });
});

describe('a written road', () => {
  const TEXTS = {
    ...alignmentCalculator.example.texts,
    isAsymmetric: true,
    hasTemplateChanges: true,
    strings: [
      { template: 'Town', kind: 'verge', name: 'Median', width: '1', crossfall: '0' },
      { kind: 'lane', width: '3.5', crossfall: '-2.5' },
      { kind: 'kerb', width: '0', height: '0.125' },
      { kind: 'batter', side: 'left', cutSlope: '1.5', fillSlope: '2' },
      { template: 'Rural', kind: 'lane', width: '3', crossfall: '-3' },
      { kind: 'foreslope', width: '3', depth: '1' },
      { kind: 'ditch', name: 'Catch drain', width: '1', depth: '0' },
      { kind: 'batter', cutSlope: '1', fillSlope: '3' },
    ],
    layers: [
      { name: 'Asphalt', thickness: '0.1' },
      { name: 'Ground stabilisation', thickness: '0.25', template: 'Rural' },
    ],
    changes: [
      { chainage: '333', template: 'Rural', taperLength: '25' },
      { chainage: '505', template: 'Town' },
    ],
    widening: [
      { chainage: '110' },
      { chainage: '170', left: '2', right: '0.6' },
      { chainage: '300' },
    ],
  };

  /** The levels across the finished surface and the formation, and the slopes of the batters. */
  function sampleDesign(alignment, distance, gridFactor) {
    const { z } = createCentreline(alignment).computePosition(distance * gridFactor);
    const section = computeRoadSection(alignment.road, distance * gridFactor, z);
    const { line, leftBatter, rightBatter } = createRoadFormation(section);
    return [
      ...[-6.77, -4.37, -2.11, 0.21, 2.11, 3.77, 5.23].flatMap((offset) => [
        computeSectionLevel(section, offset * gridFactor, { stringId: null, layerId: null }),
        interpolateLevel(line, offset * gridFactor),
      ]),
      ...[leftBatter, rightBatter].flatMap(Object.values),
    ];
  }

  test.each([
    ['m', null],
    ['us-ft', 0.9996],
  ])('in %s at a factor of %s keeps its design levels within 0.5 mm', (unit, combinedFactor) => {
    const road = computeValid(alignmentCalculator, TEXTS, { combinedFactor }).dataset.content;
    const { alignment, codes } = writeAndRead(road, unit);
    expect(codes).toEqual(['sectionsRead']);
    expect(alignment.road.strings.map(({ name }) => name)).toContain('Catch drain');
    const { nextUniform } = createRandom(1);
    const distances = [
      0,
      140,
      345,
      504.99,
      505.01,
      ...Array.from({ length: 200 }, () => nextUniform(0, 735)),
    ];
    const errors = distances.flatMap((distance) => {
      const expectedValues = sampleDesign(road, distance, 1);
      return sampleDesign(alignment, distance, road.scaleFactor).flatMap((value, index) =>
        Math.abs(value - expectedValues[index]) < 0.0005 ? [] : { distance, index, value },
      );
    });
    expect(errors).toEqual([]);
    // At 200 the grade is 3% from 42.5, and the left lane is 3.5 + 2 × 100/130 wide at 5%.
    expect(listStrings(alignment, 200 * road.scaleFactor)[3]).toBe(48.752);
  });

  test('keeps its imported ground', () => {
    const ground = writeSections({ 1013.5: writeSurface('EG', '-20 51 5 50 20 52') });
    expect(writeAndRead(readRoad(ground).alignment).alignment.road.groundSections).toEqual([
      {
        distance: 13.5,
        ground: [
          [-20, 51],
          [5, 50],
          [20, 52],
        ].map(([offset, level]) => ({ offset, level })),
      },
    ]);
  });
});
