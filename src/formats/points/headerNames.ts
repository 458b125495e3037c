import { METRES_PER_UNIT } from '@/quantities/units';

import { hasCoordinates } from './cellValues';
import type { ColumnRole } from './tableLayout';

export type HeaderRole = ColumnRole | 'x' | 'y' | 'seaLevelHeight' | 'ellipsoidalHeight';

/**
 * Lower case, without accents, spaces, units or `QUALIFIERS`. Where a file has several columns of
 * one meaning, an earlier name is preferred.
 */
const HEADER_NAMES: Record<HeaderRole, string> = {
  name: `name nom nombre nome naam navn namn nimi nazwa nazev nev имя point pt pnt p punkt punto
    ponto punt piste bod pont точка punktname punktnummer punktnr pktnr pkt pnr puntnummer puntnr
    matricule pontszam psz cislobodu nrpunktu number no nr num numero nummer numer cislo номер
    station stn label title id fid objectid`,
  easting: `easting eastings east e est este leste ost oest oost ostwert rechtswert rechts rw ita
    wschod vychod kelet восток`,
  northing: `northing northings north n nord norte noord norr nordwert hochwert hoch hw pohjoinen
    polnoc sever eszak север`,
  x: 'x xcoord coordx х',
  y: 'y ycoord coordy у',
  height: `elevation elev ele el level reducedlevel rl z zcoord coordz height ht h altitude alt hohe
    hoehe kote cote cota quota altitud altitudine altura altezza elevacion elevacao hauteur hoogte
    hojd hoyde hojde korkeus wysokosc rzedna vyska magassag высота отметка`,
  seaLevelHeight: 'msl mslheight heightmsl altitudemsl elevationmsl amsl',
  ellipsoidalHeight: 'hae ellheight ellht hell heighthae altitudehae',
  code: `code featurecode punktcode codigo codice kode kod koodi код description desc descr d
    rawdescription fulldescription beschreibung descripcion descricao descrizione omschrijving
    beskrivelse beskrivning opis popis описание remarks remark bemerkung comment comments note notes
    layer`,
  latitude: 'latitude lat latitud latitudine breite breitengrad breedtegraad szerokosc широта',
  longitude: `longitude lon long lng longitud longitudine lange laenge langengrad lengtegraad
    dlugosc долгота`,
  system: 'zone epsg crs system csname',
  unit: 'unit units',
  time: 'timestamp time averagingstart datetime',
  source: 'source',
  heightReference: 'rawheightreference heightreference',
  rawHeight: 'rawheight',
  poleHeight: 'poleheight',
  horizontalAccuracy: 'horizontalaccuracy lateralrms hrms accuracy',
  verticalAccuracy: 'verticalaccuracy elevationrms vrms',
  sampleCount: 'fixcount samples',
  spread: 'fixspread',
  externalReceiver: 'externalreceiver',
};

const QUALIFIERS = new Set(
  `point pt punkt punto ponto punt grid local global utm wgs wgs84 84 gps coord coordinate koordinate
  coordonnee coordenada de du del do in decimal deg degrees dd ddd dms mmss`.split(/\s+/),
);

const UNIT_NAMES: [RegExp, number][] = [
  [/(^| )(us ?(survey )?(ft|feet|foot)|ft ?us|sft)$/, METRES_PER_UNIT['us-ft']],
  [/(^| )(i?ft|feet|foot)$/, METRES_PER_UNIT.ft],
  [/(^| )(m|meters?|metres?|metros)$/, 1],
  [/(^| )mm$/, 0.001],
  [/(^| )cm$/, 0.01],
];

export interface HeaderCell {
  meaning: HeaderRole;
  /** Lower is preferred. */
  rank: number;
  metresPerUnit: number | null;
}

const MEANINGS_BY_NAME = new Map(
  Object.entries(HEADER_NAMES).flatMap(([meaning, names]) =>
    names
      .split(/\s+/)
      .map((name, rank) => [name, { meaning: meaning as HeaderRole, rank }] as const),
  ),
);
const MAX_HEADER_LENGTH = 80;

/** Lower-case words without accents or punctuation. */
export function normalizeHeader(text: string): string {
  return text
    .replace(/^n\.?[°º]|#$/i, ' no ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ø/g, 'o')
    .replace(/ł/g, 'l')
    .replace(/[^a-z0-9а-я]+/g, ' ')
    .trim();
}

/** The length in metres of the unit that `text` ends with, as in `Easting (ft)`. */
export function parseUnitSuffix(text: string): number | null {
  const normalized = normalizeHeader(text);
  return UNIT_NAMES.find(([pattern]) => pattern.test(normalized))?.[1] ?? null;
}

export function parseHeaderCell(text: string): HeaderCell | null {
  if (text.length > MAX_HEADER_LENGTH) return null;
  const normalized = normalizeHeader(text);
  const [unitPattern, metresPerUnit = null] =
    UNIT_NAMES.find(([pattern]) => pattern.test(normalized)) ?? [];
  const words = (unitPattern ? normalized.replace(unitPattern, '') : normalized).split(' ');
  const mainWords = words.filter((word) => !QUALIFIERS.has(word));
  // In `Y (East)` the word decides.
  const withoutLetters = mainWords.filter((word) => !/^[xyzenh]$/.test(word));
  for (const candidate of [words, mainWords, withoutLetters]) {
    const match = MEANINGS_BY_NAME.get(candidate.join(''));
    if (match) return { ...match, metresPerUnit };
  }
  if (/\b(base|rms|accuracy|error)\b/.test(normalized)) return null;
  if (/\bell?ips/.test(normalized)) return { meaning: 'ellipsoidalHeight', rank: 0, metresPerUnit };
  if (/\borth?o(\b|m)/.test(normalized))
    return { meaning: 'seaLevelHeight', rank: 0, metresPerUnit };
  return null;
}

/** Whether `cells` name a pair of coordinate columns. */
export function isHeaderRow(cells: readonly string[]): boolean {
  if (hasCoordinates(cells.slice(0, 4))) return false;
  const meanings = new Set(cells.map((cell) => parseHeaderCell(cell)?.meaning));
  return (
    (meanings.has('easting') && meanings.has('northing')) ||
    (meanings.has('x') && meanings.has('y')) ||
    (meanings.has('latitude') && meanings.has('longitude'))
  );
}
