import { requireValue } from '@/core/outcome';
import { locateSight } from '@/domain/fieldBook/orientInstrument';
import { getSetupReduction, isShotOrForesight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { type ObservedSight, reducePointing } from '@/domain/fieldBook/reducePointing';
import type { ChangeSet } from '@/model/changeSet';
import type { Pointing } from '@/model/fieldBook';
import type { SpatialPoint } from '@/model/geometry';
import { createId } from '@/model/id';
import type { SurveyPoint } from '@/model/point';
import type { PegMeasurement } from '@/model/stakedPeg';

import { type FieldBook, readFieldBook } from '../fieldBook/readFieldBook';
import { createBookedPoint } from '../fieldBook/usedControl';
import type { ProjectReader } from '../projectReader';

type PointingMeasurement = Extract<PegMeasurement, { kind: 'totalStation' }>;

/** A pointing that is not stored yet, with the id that it will have. */
export type StakedPointing = PointingMeasurement & { sight: ObservedSight };

/** Null when the pointing or its setup has been deleted, or gives no position. */
export function locateStakedPointing(
  book: FieldBook,
  measurement: PointingMeasurement | StakedPointing,
): SpatialPoint | null {
  const records = book.find(({ setup }) => setup.id === measurement.setupId);
  const sight =
    'sight' in measurement
      ? measurement.sight
      : records?.pointings.find(({ id }) => id === measurement.pointingId);
  if (!records || !sight) return null;
  const reduction = getSetupReduction(records);
  return reduction.ok ? locateSight(reduction.value, reducePointing(sight, records.setup)) : null;
}

/** The shots of a restaked point, changed so that they stay in the field book and no longer give it. */
export async function listSupersededPointings(
  reader: ProjectReader,
  projectId: string,
  pointId: string,
): Promise<Pointing[]> {
  return (await reader.listRecords(projectId, 'pointings'))
    .filter((pointing) => pointing.pointId === pointId && isShotOrForesight(pointing))
    .map((pointing) => ({ ...pointing, pointId: createId() }));
}

/** Books the shot of a peg. */
export async function planStakedPointing(
  reader: ProjectReader,
  projectId: string,
  measurement: StakedPointing,
  { id: pointId, name, code, attributes }: Pick<SurveyPoint, 'id' | 'name' | 'code' | 'attributes'>,
): Promise<ChangeSet> {
  const { setupId, pointingId: id, sight } = measurement;
  const book = await readFieldBook(reader, projectId);
  const output = {
    ...requireValue(locateStakedPointing(book, measurement), 'position'),
    key: pointId,
    name,
    code,
  };
  const createdAt = Date.now();
  return {
    points: {
      put: [{ ...createBookedPoint(projectId, setupId, output, name, createdAt), attributes }],
    },
    records: {
      pointings: {
        put: [{ ...sight, id, setupId, pointId, role: 'shot', name, code, createdAt }],
      },
    },
  };
}
