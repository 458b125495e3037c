import { type Label, msg } from '@/core/message';
import type { Quantity } from '@/core/quantity';
import {
  isAngular,
  type Network,
  type NetworkObservation,
  type ObservationKind,
} from '@/domain/network/network';

const KIND_LABELS: Record<ObservationKind, Label> = {
  direction: msg('Direction'),
  angle: msg('Angle'),
  azimuth: msg('Bearing'),
  zenith: msg('Zenith angle'),
  distance: msg('Distance'),
  slopeDistance: msg('Slope distance'),
  deltaE: msg('Vector ΔE'),
  deltaN: msg('Vector ΔN'),
  heightDifference: msg('Height difference'),
  easting: msg('Easting'),
  northing: msg('Northing'),
  height: msg('Elevation'),
};

export function describeNetworkObservation(
  { kind, from, to, backsight }: NetworkObservation,
  { points }: Network,
): Label {
  const values = { kind: KIND_LABELS[kind], from: points[from].name, to: points[to].name };
  if (backsight !== undefined)
    return msg('Angle at {from}, {backsight} to {to}', {
      from: values.from,
      to: values.to,
      backsight: points[backsight].name,
    });
  return from === to
    ? msg('{type} of {to}', { type: values.kind, to: values.to })
    : msg('{type} {from} to {to}', { type: values.kind, from: values.from, to: values.to });
}

/** A residual, error or standard deviation of an observation of `kind`. */
export function createErrorQuantity(kind: ObservationKind, value: number): Quantity {
  if (!isAngular(kind)) return { kind: 'length', value };
  return { kind: Math.abs(value) < 0.05 ? 'smallAngle' : 'angle', value };
}
