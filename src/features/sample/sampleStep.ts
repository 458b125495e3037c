import type { ProjectReader } from '@/application/projectReader';
import { type Outcome, requireValue } from '@/core/outcome';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { ChangeSet } from '@/model/changeSet';
import { isPlotted, type PlottedPoint } from '@/model/point';

export interface SampleContext {
  /** The project with the changes of all earlier steps. */
  reader: ProjectReader;
  projectId: string;
  grid: ProjectGrid;
  /** For the calculation that the step adds. */
  times: { createdAt: number; updatedAt: number };
}

/** One action of the sample job, planned with the commands that the screens call. */
export type SampleStep = (context: SampleContext) => Promise<ChangeSet>;

export function findByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item {
  return requireValue(
    items.find((item) => item.name === name),
    `Sample record "${name}"`,
  );
}

export async function listPlottedPoints({
  reader,
  projectId,
}: SampleContext): Promise<PlottedPoint[]> {
  return (await reader.getPoints(projectId)).all.filter(isPlotted);
}

export function requireSuccess<Value>(outcome: Outcome<Value>, stepName: string): Value {
  if (outcome.ok) return outcome.value;
  const [{ code, path }] = outcome.errors;
  throw new Error(`Sample step "${stepName}" fails with ${code} at ${path.join('.')}`);
}
