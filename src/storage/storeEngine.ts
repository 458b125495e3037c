import type { JobOptions } from '@/core/job';
import { scaleJobOptions } from '@/core/progress';

import { deleteStagedBlobs } from './database/blobs';
import type { Connection } from './database/connection';
import { ReadCache } from './readCache';
import { RecordReader } from './records/recordReader';
import { stageWrites } from './records/stageWrites';
import { UnreadableRecords } from './records/unreadableRecords';
import { WritePlan } from './records/writePlan';
import type { ReadContext } from './repositories/repository';
import type { ChangeListener, ReadKey } from './store';

/** The share of a write's progress that planning takes; staging takes the rest. */
const PLANNING_FRACTION = 0.3;

/** Runs writes one at a time. The cache and the listeners see a write only after its commit. */
export class StoreEngine implements ReadContext {
  readonly cache = new ReadCache();
  readonly unreadableRecords = new UnreadableRecords(
    () => void this.notifyListeners([['unreadableRecords']]),
  );
  readonly reader: RecordReader;
  private readonly listeners = new Set<ChangeListener>();
  private lastTask: Promise<unknown>;

  constructor(private readonly connection: Connection) {
    this.reader = new RecordReader(connection, this.unreadableRecords);
    this.lastTask = this.discardStagedBlobs();
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(runTask);
    // Holds neither the result, which can be large, nor the error, which the caller receives.
    this.lastTask = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  runWrite<Result>(
    buildPlan: (plan: WritePlan, options: JobOptions) => Promise<Result>,
    options: JobOptions = {},
  ): Promise<Result> {
    return this.enqueueTask(async () => {
      const plan = new WritePlan();
      const result = await buildPlan(plan, scaleJobOptions(options, 0, PLANNING_FRACTION));
      await this.commitPlan(plan, scaleJobOptions(options, PLANNING_FRACTION, 1));
      await this.notifyListeners(plan.readResults.map(({ key }) => key));
      return result;
    });
  }

  private async commitPlan(plan: WritePlan, options: JobOptions): Promise<void> {
    const writes = plan.listWrites();
    try {
      const transaction = await stageWrites(this.connection, writes, options);
      await this.cache.runCommit(() => transaction.commit(), plan.readResults);
    } catch (error) {
      await this.discardStagedBlobs();
      throw error;
    }
    for (const { table, id } of writes) this.unreadableRecords.removeRecord(table, id);
  }

  /** Never rejects: staged blobs are invisible, and the next start deletes any that remain. */
  private async discardStagedBlobs(): Promise<void> {
    await Promise.allSettled([deleteStagedBlobs(this.connection)]);
  }

  /** Never rejects: a listener's failure must not make a durable write look failed. */
  private async notifyListeners(changedKeys: readonly ReadKey[]): Promise<void> {
    if (changedKeys.length === 0) return;
    await Promise.allSettled([...this.listeners].map(async (listener) => listener(changedKeys)));
  }
}
