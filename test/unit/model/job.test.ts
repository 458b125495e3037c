import { runJob } from '@/core/job';

let time = 0;

beforeEach(() => {
  time += 1000;
  jest.spyOn(Date, 'now').mockImplementation(() => time);
});
afterEach(() => jest.restoreAllMocks());

function* simulateWork(duration) {
  for (let elapsed = 0; elapsed < duration; elapsed += 5) {
    time += 5;
    yield 0;
  }
}

/** The duration of the work that precedes the next event-loop task. */
async function measureFirstTask(jobDurations) {
  const startTime = time;
  const taskDuration = new Promise((resolve) => setTimeout(() => resolve(time - startTime), 0));
  for (const duration of jobDurations) await runJob(simulateWork(duration));
  return taskDuration;
}

test.each([
  ['a short job completes in one task', [30], 30],
  ['a long job yields after 40 ms', [500], 40],
  ['consecutive short jobs yield after 80 ms in total', [30, 30, 30, 30, 30, 30], 80],
  ['a job under 10 ms never yields', [35, 35, 5, 5, 5, 5], 90],
])('%s', async (_, jobDurations, expectedDuration) => {
  expect(await measureFirstTask(jobDurations)).toBe(expectedDuration);
});
