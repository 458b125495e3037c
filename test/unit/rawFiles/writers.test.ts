import { readFieldBook } from '@/application/fieldBook/readFieldBook';
import { completeJob } from '@/core/job';
import { writeObservationCsv } from '@/formats/export/instruments/writeObservationCsv';
import { writeRw5 } from '@/formats/export/instruments/writeRw5';

import { parseCsvRecords } from '../../support/csvRecords';
import { buildSitePoints, buildSiteProject, exportSite } from '../../support/exportSite';
import { readContents } from '../../support/importFile';
import { expectPosition, openRawProject } from '../../support/rawFiles/rawProject';
import { RAW_SAMPLES, SQUARE_TRAVERSE } from '../../support/rawFiles/rawSamples';
import { buildPoint, RECORD_TIME } from '../../support/records';

describe('coordinates for upload', () => {
  test.each([
    [
      'gsi',
      '*110001+0000000000000CP1 81..16+0000000010001234 82..16+0000000020005000 83..16-0000000000012500 71....+0000000000000PEG ',
    ],
    [
      'sdr33',
      '08KI             CP12000.5000       1000.1234       -1.2500         PEG             ',
    ],
    ['gts7', 'CP1,1000.1234,2000.5000,-1.2500,PEG'],
  ])('%s has the layout of its format', async (writerId, expectedLine) => {
    const points = [buildPoint('site', 'CP1', { e: 1000.1234, n: 2000.5, z: -1.25, code: 'PEG' })];
    const { value, warnings } = await exportSite(writerId, { points });
    expect(value.split('\r\n')).toContain(expectedLine);
    expect(warnings).toEqual([]);
  });

  test.each(['gsi', 'sdr33'].flatMap((writerId) => ['m', 'us-ft'].map((unit) => [writerId, unit])))(
    '%s in %s reads back with unique plain names',
    async (writerId, unit) => {
      const longNames = ['7', 'A name of many letters 1', 'A name of many letters 2'];
      const points = [
        ...buildSitePoints(),
        ...longNames.map((name) => buildPoint('site', name, { e: 1, n: 2, z: 3 })),
      ];
      const { value, warnings } = await exportSite(writerId, {
        points,
        project: buildSiteProject(unit),
      });
      const contents = readContents(value, writerId === 'gsi' ? { footUnit: unit } : {});
      expect(contents.unreadItems).toEqual([]);
      expect(value).not.toMatch(/[^\0-~]/);
      expect(new Set(contents.points.map(({ name }) => name)).size).toBe(points.length);
      expect(contents.points.map(({ n }) => n * contents.metresPerUnit)).toEqual(
        points.map(({ n }) => expect.closeTo(n, 3)),
      );
      expect(contents.points[1].height).toBeNull();
      expect(warnings.map(({ code }) => code)).toEqual([
        'changedName',
        'changedCode',
        'noElevation',
      ]);
    },
  );
});

describe('observations', () => {
  async function exportObservations(writeFile, text, unit = 'm') {
    const { store, importFile } = await openRawProject();
    const { points } = await importFile(text);
    const fieldBook = {
      book: await readFieldBook(store, 'site'),
      points: await store.getPoints('site'),
    };
    return {
      points,
      ...completeJob(writeFile({ fieldBook, project: buildSiteProject(unit), time: RECORD_TIME })),
    };
  }

  test.each([
    ...Object.entries(RAW_SAMPLES),
    ['a traverse', SQUARE_TRAVERSE],
    ['an offset shot', `${RAW_SAMPLES['GTS-7']}OFFSET  0.5,-0.3,0.2`],
  ])('RW5 written from %s gives the same points', async (_name, text) => {
    const { points, value } = await exportObservations(writeRw5, text, 'us-ft');
    const copy = await openRawProject();
    const plan = await copy.importFile(value);
    expect([plan.points.length, plan.unreadItems, plan.missingStations]).toEqual([
      points.length,
      [],
      [],
    ]);
    for (const point of points) expectPosition(await copy.findPoint(point.name), point);
  });

  test('CSV has the readings as recorded, and their reduction', async () => {
    const { value } = await exportObservations(
      writeObservationCsv,
      RAW_SAMPLES.JobXML.replace('>EP<', '>=1+1<'),
    );
    expect(parseCsvRecords(value)).toMatchObject([
      {
        station: 'S1',
        target: '101',
        code: "'=1+1",
        face: '2',
        horizontal_circle: '280.5000000000',
        slope_distance: '20.0280',
        prism_constant: '-0.0300',
        ppm: '100',
        bearing: '180.5000000000',
        horizontal_distance: '17.3205',
        height_difference: '9.7000',
        unit: 'm',
      },
    ]);
  });
});
