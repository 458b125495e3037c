import { type Label, msg, type RichText } from '@/core/message';
import { createLength, type Quantity } from '@/core/quantity';
import type { SetOutlier } from '@/domain/jobCheck/setOutliers';
import {
  isAngular,
  type Network,
  type NetworkObservation,
  type ObservationKind,
} from '@/domain/network/network';
import type { Pointing } from '@/model/fieldBook';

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
  return { kind: isAngular(kind) ? 'smallAngle' : 'smallLength', value };
}

export function describeSetOutlier(
  { pointing, distance }: SetOutlier,
  pointings: readonly Pointing[],
  from: string,
  to: string,
): { title: RichText; detail: RichText } {
  return {
    title: msg('The readings from {from} to {to} disagree', { from, to }),
    detail: msg(
      'Reading {number} of {count} lands {distance} from the rest, and is part of their mean.',
      {
        number: pointings.indexOf(pointing) + 1,
        count: pointings.length,
        distance: createLength(distance),
      },
    ),
  };
}
