import { type NumberForm, useNumberForm } from '@/features/forms/useNumberForm';

export type CoordinateFields = NumberForm<
  'e' | 'n' | 'z' | 'latitude' | 'longitude' | 'zoneNumber'
>;

/** `gridKind` is `number` where eastings and northings are not in the project's unit. */
export function useCoordinateFields(
  initialValues: Partial<CoordinateFields['values']>,
  gridKind: 'length' | 'number' = 'length',
): CoordinateFields {
  return useNumberForm({
    e: { kind: gridKind, initialValue: initialValues.e },
    n: { kind: gridKind, initialValue: initialValues.n },
    z: { kind: 'length', initialValue: initialValues.z },
    latitude: { kind: 'latitude', initialValue: initialValues.latitude },
    longitude: { kind: 'longitude', initialValue: initialValues.longitude },
    zoneNumber: { kind: 'number', initialValue: initialValues.zoneNumber },
  });
}
