import { type Label, msg } from '@/core/message';
/**
 * proj4 ignores a parameter that it does not know and takes WGS 84 for an unknown ellipsoid, so a
 * typing error would give plausible, wrong coordinates. These checks refuse such a definition.
 */
import { computeSum } from '@/core/statistics';

import { WGS84 } from './ellipsoid';
import type { ParsedProjection } from './projection';
import { validateZoneNumber } from './utmZone';

const UNPROJECTED_METHODS = ['longlat', 'identity', 'geocent'];

const NUMERIC_PARAMETER =
  /^(lat_[012]|lat_ts|lon_[012]|lonc|azi|alpha|gamma|[xyhk]_0|[kabR]|rf|zone|to_meter|vto_meter)$/;
const TEXT_PARAMETER =
  /^(proj|ellps|datum|units|vunits|pm|axis|nadgrids|geoidgrids|geoid_crs|type)$/;
const FLAG_PARAMETER =
  /^(south|no_defs|wktext|no_uoff|no_off|no_rot|czech|guam|approx|hyperbolic|R_A|over)$/;

/**
 * The methods for which proj4 reads WKT as PROJ does. It misreads some parameters of the oblique
 * Mercator, Mercator, Krovak, Laborde and New Zealand Map Grid methods, by up to kilometres.
 */
const RELIABLE_WKT_METHOD =
  /transverse.mercator|gauss.kruger|conformal.conic|conic.conformal|albers|cassini|stereographic|lambert.azimuthal|polyconic|colombia|igac|auxiliary.sphere/i;

export function isWkt(definition: string): boolean {
  return /PROJCR?S\s*\[/i.test(definition);
}

/** Whether proj4 can be trusted with the projection method of the WKT `definition`. */
export function hasReliableWktMethod(definition: string): boolean {
  const method = /(?:PROJECTION|METHOD)\s*\[\s*"([^"]+)"/i.exec(definition)?.[1];
  return RELIABLE_WKT_METHOD.test(method ?? '');
}

function isNumberText(text: string): boolean {
  return text.trim() !== '' && Number.isFinite(Number(text));
}

function findParameterError(parameter: string): Label | null {
  const [name, value = ''] = parameter.trim().split('=');
  if (name === 'towgs84') {
    const values = value.split(',');
    const isValid = (values.length === 3 || values.length === 7) && values.every(isNumberText);
    return isValid ? null : msg('+towgs84 needs 3 or 7 numbers');
  }
  if (NUMERIC_PARAMETER.test(name)) {
    return isNumberText(value) ? null : msg('+{name} needs a decimal number', { name });
  }
  const isKnown = TEXT_PARAMETER.test(name) || FLAG_PARAMETER.test(name);
  return isKnown ? null : msg('The parameter +{name} is not supported', { name });
}

function findProjStringError(definition: string, parsedProjection: ParsedProjection): Label | null {
  const parameterError = definition.split('+').slice(1).map(findParameterError).find(Boolean);
  if (parameterError) return parameterError;
  if (parsedProjection.projName === 'utm' && validateZoneNumber(parsedProjection.zone ?? 0)) {
    return msg('UTM needs +zone, from 1 to 60');
  }
  const isOnWgs84 =
    parsedProjection.a === WGS84.semiMajorAxis &&
    Math.abs(parsedProjection.es - WGS84.eccentricitySquared) < 1e-14;
  if (isOnWgs84 && !/\+(a=|(ellps|datum)=WGS84)/i.test(definition)) {
    return msg('The ellipsoid is missing or not known. Give +ellps, or +a and +rf.');
  }
  if (parsedProjection.units && parsedProjection.units !== 'm' && !parsedProjection.to_meter) {
    return msg('The unit {units} is not known. Give +to_meter.', { units: parsedProjection.units });
  }
  return null;
}

/** Why `definition`, which proj4 parsed as `parsed`, cannot be a project's grid; else null. */
export function findDefinitionError(
  definition: string,
  parsedProjection: ParsedProjection,
): Label | null {
  if (UNPROJECTED_METHODS.includes(parsedProjection.projName ?? '')) {
    return msg('This defines latitude and longitude, not a grid. Paste a projected system.');
  }
  if (/^(wn|nw|es|se)/.test(parsedProjection.axis)) {
    return msg(
      'Grids with one reversed axis are not supported, because bearings would run anticlockwise.',
    );
  }
  const error = definition.startsWith('+')
    ? findProjStringError(definition, parsedProjection)
    : null;
  if (error) return error;

  const sample = parsedProjection.forward({
    x: parsedProjection.longc ?? parsedProjection.long0 ?? 0,
    y: parsedProjection.lat1 || parsedProjection.lat0 || 0,
  });
  const shiftSum = computeSum(String(parsedProjection.datum_params ?? 0).split(','), Number);
  const isUsable =
    Number.isFinite(sample.x + sample.y + shiftSum + (parsedProjection.from_greenwich ?? 0)) &&
    (parsedProjection.to_meter ?? 1) > 0;
  return isUsable ? null : msg('A parameter of this definition is missing or out of range.');
}
