import { crc32 } from 'node:zlib';

import fc from 'fast-check';

import { completeJob } from '@/core/job';
import { BACKUP_VERSION, MAX_BACKUP_BYTES } from '@/formats/backup/backupFormat';
import { planRestore } from '@/formats/backup/planRestore';
import { checkBackupSize, readBackup } from '@/formats/backup/readBackup';
import { writeBackup } from '@/formats/backup/writeBackup';

import { TestDatabase } from '../../fakes/storage';
import { buildBackupFile, parseBackupFile } from '../../support/backupFile';
import { buildExampleProject } from '../../support/exampleProject';
import { buildNote, buildPoint, buildProject, buildProjectContents } from '../../support/records';

const project = buildProject({ id: 'project' });
const note = buildNote('project', { id: 'note' });
const smallProject = buildProjectContents({
  project,
  notes: [note],
  points: [buildPoint('project', 'P1', { id: 'point', e: 1234.5 })],
});
const smallFile = Buffer.from(buildBackupFile([smallProject]).content);
const smallText = smallFile.toString();
const lines = smallText.trimEnd().split('\n');

const readContent = (content) => completeJob(readBackup(Buffer.from(content)));
const sortById = (records) => [...records].sort((first, second) => (first.id < second.id ? -1 : 1));

describe('the file', () => {
  test('takes every calculator example and kind of record to another device unchanged', async () => {
    const expected = buildExampleProject();
    const source = await new TestDatabase().openStore();
    await source.addProjectContents([expected]);
    const file = buildBackupFile([
      await source.getProjectContents(expected.project.id),
      smallProject,
    ]);

    const target = new TestDatabase();
    await (await target.openStore()).addProjectContents(parseBackupFile(file.content).projects);
    const reopenedStore = await target.openStore();
    const restoredContents = await reopenedStore.getProjectContents(expected.project.id);
    expect(restoredContents.project).toEqual(expected.project);
    expect(restoredContents.points).toEqual(expected.points);
    for (const kind of ['calculations', 'notes', 'datasets']) {
      // JSON has no negative zero.
      expect(sortById(restoredContents[kind])).toEqual(
        JSON.parse(JSON.stringify(sortById(expected[kind]))),
      );
    }
    expect(await reopenedStore.getProjectContents('project')).toEqual(smallProject);
  });

  test('keeps any text and every bit of a coordinate', () => {
    const coordinates = fc
      .double({ noNaN: true, noDefaultInfinity: true })
      .map((value) => value + 0);
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), coordinates, (body, e) => {
        const projects = [
          {
            ...smallProject,
            notes: [{ ...note, body }],
            points: [buildPoint('project', '007', { e })],
          },
        ];
        expect(parseBackupFile(buildBackupFile(projects).content).projects).toEqual(projects);
      }),
      { seed: 1 },
    );
  });

  test('ends with the documented checksum', () => {
    const expectedChecksum = crc32(
      lines
        .slice(0, -1)
        .map((line) => crc32(line))
        .join(','),
    );
    expect(JSON.parse(lines.at(-1))).toEqual({ type: 'end', checksum: expectedChecksum });
  });

  test.each([
    ['CRLF', smallText.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\ufeff${smallText}`],
    ['blank lines', `\n${smallText.replaceAll('\n', ' \n\n')}`],
    ['no final line break', smallText.trimEnd()],
  ])('is read with %s', (_variant, text) => {
    expect(readContent(text).value.projects).toEqual([smallProject]);
  });
});

describe('refusals', () => {
  const buildContent = (values) => buildBackupFile([{ project, ...values }]).content;

  test.each([
    ['an empty file', '', 'not-backup'],
    ['a CSV file', 'name,e,n\nP1,1,2\n', 'not-backup'],
    ['other JSON', '{"type":"FeatureCollection"}', 'not-backup'],
    [
      'a newer version',
      smallText.replace(/"version":\d+/, `"version":${BACKUP_VERSION + 1}`),
      'backup-newer',
    ],
    ['a missing end', `${lines.slice(0, -1).join('\n')}\n`, 'backup-incomplete'],
    ['a truncated line', smallText.slice(0, -80), 'backup-incomplete'],
    ['a changed digit', smallText.replace('1234.5', '1284.5'), 'backup-altered'],
    ['a missing line', lines.toSpliced(2, 1).join('\n'), 'backup-altered'],
    ['a value of the wrong type', smallText.replace('1234.5', '"1234.5"'), 'backup-damaged'],
    ['two concatenated backups', smallText + smallText, 'backup-damaged'],
    ['a repeated id', buildContent({ notes: [note, note] }), 'backup-damaged'],
    [
      'a record of another project',
      buildContent({ notes: [buildNote('other')] }),
      'backup-damaged',
    ],
    [
      'a repeated point name',
      buildContent({ points: ['P1', 'p1'].map((name) => buildPoint('project', name)) }),
      'backup-damaged',
    ],
  ])('%s', (_fault, content, expectedCode) => {
    expect(readContent(content)).toMatchObject({ ok: false, errors: [{ code: expectedCode }] });
  });

  test('any truncation or flipped bit', () => {
    fc.assert(
      fc.property(fc.nat(smallFile.length - 2), fc.nat(7), (offset, bitIndex) => {
        const bytes = Buffer.from(smallFile);
        bytes[offset] ^= 1 << bitIndex;
        expect(readContent(bytes).ok).toBe(false);
        expect(readContent(smallFile.subarray(0, offset)).ok).toBe(false);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('an oversized file is neither read nor written', () => {
    expect(checkBackupSize(MAX_BACKUP_BYTES)).toBeNull();
    expect(checkBackupSize(MAX_BACKUP_BYTES + 1).errors[0].message.values.size).toBe(501);
    const outcome = completeJob(writeBackup({ createdAt: 0, projects: [smallProject] }, 500));
    expect(outcome.errors).toMatchObject([{ code: 'backup-too-large' }]);
  });
});

describe('restoring', () => {
  test('an existing project becomes a copy whose links all stay inside the copy', async () => {
    const original = buildExampleProject();
    const store = await new TestDatabase().openStore();
    await store.addProjectContents([original]);
    const storedOriginal = await store.getProjectContents(original.project.id);
    const existingProjects = { ids: [original.project.id], names: ['Road A', 'Road A (restored)'] };
    const [copy, newProject] = completeJob(planRestore([original, smallProject], existingProjects));
    await store.addProjectContents([copy, newProject]);

    // Through JSON, because a record that has left the cache returns with -0 as 0.
    const originalText = JSON.stringify(await store.getProjectContents(original.project.id));
    expect(JSON.parse(originalText)).toEqual(JSON.parse(JSON.stringify(storedOriginal)));
    expect(newProject).toEqual({ ...smallProject, isCopy: false });
    // Textual replacement finds every link, including a kind that copyProject does not know.
    let expectedText = JSON.stringify(original).replaceAll(original.project.id, copy.project.id);
    for (const kind of ['calculations', 'notes', 'datasets']) {
      original[kind].forEach(({ id }, index) => {
        expectedText = expectedText.replaceAll(id, copy[kind][index].id);
      });
    }
    const expected = { ...JSON.parse(expectedText), isCopy: true };
    expected.project.name = 'Road A (restored 2)';
    expect(JSON.parse(JSON.stringify(copy))).toEqual(expected);
  });

  test("a copy's name fits the length limit", () => {
    const contents = buildProjectContents({ project: { ...project, name: '📍'.repeat(40) } });
    const [copy] = completeJob(planRestore([contents], { ids: [project.id], names: [] }));
    expect(copy.project.name).toBe(`${'📍'.repeat(34)} (restored)`);
  });

  test('a failure in the last project stores no project', async () => {
    const database = new TestDatabase();
    const store = await database.openStore();
    await store.addProject(project);
    await expect(
      store.addProjectContents([buildProjectContents(), smallProject]),
    ).rejects.toThrow();
    expect(await (await database.openStore()).listProjects()).toMatchObject([
      { id: project.id, pointCount: 0 },
    ]);
  });
});
