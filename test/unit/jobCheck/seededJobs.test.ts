import { checkJob } from '@/application/jobCheck/checkJob';

import { JOB_VARIANTS, simulateJob } from '../../support/seededJobs/simulateJob';

const SEED = Number(process.env.TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.TEST_RUN_COUNT ?? JOB_VARIANTS.length);
const TIMEOUT_MS = 2000 * RUN_COUNT;
const MAX_FAILURE_RATE = 0.05;
/** A run of fewer than 1,000 jobs is allowed its sampling error, of two standard deviations. */
const MAX_FAILURE_COUNT =
  MAX_FAILURE_RATE * RUN_COUNT +
  (RUN_COUNT < 1000 ? 2 * Math.sqrt(MAX_FAILURE_RATE * RUN_COUNT) : 0);

/** The variant of each job for which `isCorrect` is false. */
async function listFailures(label, firstSeed, variants, isCorrect) {
  const failures = [];
  for (let index = 0; index < RUN_COUNT; index++) {
    const variant = variants[index % variants.length];
    const job = await simulateJob(firstSeed + index, variant);
    const { openFindings } = await checkJob(job.project, job.projectId);
    if (!isCorrect(openFindings, job)) failures.push(variant.mistake ?? openFindings[0].kind);
  }
  if (process.env.TEST_RUN_COUNT)
    process.stdout.write(
      `${label}: ${failures.length} of ${RUN_COUNT}: ${failures.sort().join(' ')}\n`,
    );
  return failures;
}

test(
  'the first finding names the planted mistake',
  async () => {
    const failures = await listFailures(
      'Not named',
      SEED * 1e6,
      JOB_VARIANTS,
      ([finding], job) => finding && job.namesMistake(finding),
    );
    expect(failures.length).toBeLessThanOrEqual(MAX_FAILURE_COUNT);
  },
  TIMEOUT_MS,
);

test(
  'a clean job has no finding',
  async () => {
    const variants = [{ instrument: 'totalStation' }, { instrument: 'gnss' }];
    const failures = await listFailures(
      'False findings',
      (SEED + 0.5) * 1e6,
      variants,
      ({ length }) => length === 0,
    );
    expect(failures.length).toBeLessThanOrEqual(MAX_FAILURE_COUNT);
  },
  TIMEOUT_MS,
);
