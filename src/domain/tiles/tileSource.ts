import { t } from '@/core/message';
import type { MapSettings, TileSource } from '@/model/mapSettings';

export const STREET_SOURCE: TileSource = {
  kind: 'vector',
  url: 'https://tiles.openfreemap.org/planet/latest/{z}/{x}/{y}.pbf',
  maxZoom: 14,
  attribution: 'OpenFreeMap © OpenMapTiles © OpenStreetMap',
};

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

export function getActiveSource({ usesCustomSource, customSource }: MapSettings): TileSource {
  return usesCustomSource && customSource ? customSource : STREET_SOURCE;
}

/** Lower-case host name; empty when `url` is not an HTTP or HTTPS URL. */
export function getTileHost(url: string): string {
  return /^https?:\/\/([\w.-]+)(?::\d+)?[/?]\S*$/i.exec(url)?.[1].toLowerCase() ?? '';
}

/** Returns the message for an unusable URL template, or null. */
export function validateTileUrl(url: string): string | null {
  if (/\{(?![zxy]\})/.test(url)) {
    return t(
      "Only '{z}', '{x}' and '{y}' are filled in. Replace anything else in braces with its value.",
    );
  }
  const host = getTileHost(url);
  // Android, iOS and pages served over HTTPS all block cleartext requests to other hosts.
  if (!host || !(/^https:/i.test(url) || LOOPBACK_HOSTS.includes(host))) {
    return t('Enter an address that starts with https:// and has no spaces.');
  }
  return ['{z}', '{x}', '{y}'].every((placeholder) => url.includes(placeholder))
    ? null
    : t("The address needs '{z}', '{x}' and '{y}'.");
}

/**
 * The `TileStore` path template of a source. The directory is the FNV-1a hash of the URL, so tiles
 * of different sources never mix and an access key in the URL is not part of a file name.
 */
export function getTilePathTemplate({ kind, url }: TileSource): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < url.length; index++) {
    hash = Math.imul(hash ^ url.charCodeAt(index), 0x01000193);
  }
  return `${kind}-${(hash >>> 0).toString(16)}/{z}-{x}-{y}`;
}
