import { useState } from 'react';

import type { CoordinateInput } from '@/domain/geodesy/convertCoordinates';
import { findUtmZone, validateZoneNumber } from '@/domain/geodesy/utmZone';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import type { UtmZone } from '@/model/georeference';

import { type CoordinateFields, useCoordinateFields } from '../useCoordinateFields';

export type InputKind = CoordinateInput['kind'];

export interface ConverterInput {
  kind: InputKind;
  /** The fields of the current kind. Each kind keeps its own text. */
  fields: CoordinateFields;
  hemisphere: UtmZone['hemisphere'];
  /** Null until the fields are complete and valid. */
  coordinates: CoordinateInput | null;
  setHemisphere(hemisphere: UtmZone['hemisphere']): void;
  setKind(kind: InputKind): void;
  /** Switches to `kind` and fills its fields with `values`. */
  fillInput(kind: InputKind, values: Parameters<CoordinateFields['fillFields']>[0]): void;
}

function readCoordinates(
  kind: InputKind,
  { values, isBlank }: CoordinateFields,
  hemisphere: UtmZone['hemisphere'],
): CoordinateInput | null {
  const { e, n, z, latitude, longitude, zoneNumber } = values;
  if (z === null && !isBlank('z')) return null;
  if (kind === 'geographic') {
    return latitude === null || longitude === null
      ? null
      : { kind, position: { latitude, longitude } };
  }
  if (e === null || n === null) return null;
  if (kind === 'grid') return { kind, point: { e, n } };
  if (zoneNumber === null || validateZoneNumber(zoneNumber)) return null;
  return { kind, zone: { number: zoneNumber, hemisphere }, point: { e, n } };
}

export function useConverterInput(): ConverterInput {
  const { system, site } = useCurrentProject().georeference;
  const zone = (system.kind === 'utm' ? system.zone : null) ?? (site && findUtmZone(site));
  const [kind, setKind] = useState<InputKind>('geographic');
  const [hemisphere, setHemisphere] = useState(zone?.hemisphere ?? 'N');
  const fieldsByKind = {
    geographic: useCoordinateFields({}),
    // UTM is in metres whatever the project's unit.
    utm: useCoordinateFields({ zoneNumber: zone?.number }, 'number'),
    grid: useCoordinateFields({}),
  };
  return {
    kind,
    fields: fieldsByKind[kind],
    hemisphere,
    coordinates: readCoordinates(kind, fieldsByKind[kind], hemisphere),
    setHemisphere,
    setKind,
    fillInput(newKind, values) {
      fieldsByKind[newKind].fillFields(values);
      setKind(newKind);
    },
  };
}
