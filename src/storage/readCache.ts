import type { ReadKey } from './store';

type Subject = ReadKey[0];

/** The number of results kept for each subject. Those that can be tens of megabytes have few. */
const CAPACITIES: Partial<Record<Subject, number>> = {
  points: 2,
  dataset: 8,
  geometry: 512,
  lineDirectory: 64,
  linePage: 96,
  dependencies: 2,
  deletion: 1,
  calculation: 32,
};
const DEFAULT_CAPACITY = 16;

/**
 * The most recently used read results. A record spans several rows, so the cache also keeps loads
 * and commits from overlapping.
 */
export class ReadCache {
  private readonly resultsBySubject = new Map<Subject, Map<string, Promise<unknown>>>();
  private readonly activeLoads = new Set<Promise<unknown>>();
  private lastCommit: Promise<unknown> = Promise.resolve();

  /** `loadValue` must not call `readValue`: a commit in between would wait for it forever. */
  readValue<Value>(key: ReadKey, loadValue: () => Promise<Value>): Promise<Value> {
    const cachedResult = this.getResults(key).get(key[1] ?? '') as Promise<Value> | undefined;
    const result = cachedResult ?? this.startLoad(key, loadValue);
    this.storeResult(key, result);
    return result;
  }

  /** Runs `commit` after the active loads and before later ones, then stores `readResults`. */
  async runCommit(
    commit: () => Promise<void>,
    readResults: readonly { key: ReadKey; value: unknown }[],
  ): Promise<void> {
    const result = Promise.allSettled([...this.activeLoads]).then(commit);
    this.lastCommit = Promise.allSettled([result]);
    await result;
    for (const { key, value } of readResults) {
      if (value === undefined) this.getResults(key).delete(key[1] ?? '');
      else this.storeResult(key, Promise.resolve(value));
    }
  }

  private startLoad<Value>(key: ReadKey, loadValue: () => Promise<Value>): Promise<Value> {
    const load = this.lastCommit.then(loadValue);
    this.activeLoads.add(load);
    void load
      .catch(() => this.getResults(key).delete(key[1] ?? ''))
      .then(() => this.activeLoads.delete(load));
    return load;
  }

  private getResults([subject]: ReadKey): Map<string, Promise<unknown>> {
    const results = this.resultsBySubject.get(subject) ?? new Map<string, Promise<unknown>>();
    this.resultsBySubject.set(subject, results);
    return results;
  }

  private storeResult(key: ReadKey, result: Promise<unknown>): void {
    const [subject, id = ''] = key;
    const results = this.getResults(key);
    results.delete(id);
    results.set(id, result);
    if (results.size > (CAPACITIES[subject] ?? DEFAULT_CAPACITY)) {
      const [oldestId] = results.keys();
      results.delete(oldestId);
    }
  }
}
