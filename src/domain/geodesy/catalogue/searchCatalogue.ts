import { foldText } from '@/core/searchText';

import { computeAreaSize, containsPosition } from '../geographicArea';
import type { GeographicPosition } from '../projectGrid';
import type { Catalogue, CatalogueEntry } from './catalogue';

export interface SearchMatch {
  entry: CatalogueEntry;
  /** The entry's bounding box contains the given position. */
  coversPosition: boolean;
}

interface SearchTexts {
  name: string;
  all: string;
}

/** Terms that surveyors use and EPSG does not, keyed by a word of the entries that they mean. */
const ALIASES = [
  [' spcs ', 'state plane'],
  [' ftus ', 'us survey feet foot'],
  [' ft ', 'international feet foot'],
  [' osgb36 ', 'bng ordnance survey'],
  [' new zealand transverse mercator ', 'nztm'],
  [' irish transverse mercator ', 'itm'],
  [' gda2020 mga ', 'mga2020'],
  [' gda94 mga ', 'mga94'],
  [' czechia ', 'czech republic'],
  [' turkiye ', 'turkey'],
];

/**
 * Names of national grids, roughly from the smallest country. By area alone they would follow the
 * railway, offshore and historical grids that overlap them.
 */
const NATIONAL_GRID_PATTERNS = [
  /^CH1903\+ \/ LV95$/,
  /^Amersfoort \/ RD New$/,
  /Belgian Lambert (72|2008)$/,
  /Irish Transverse Mercator$/,
  /Portugal TM06$/,
  /^HD72 \/ EOV$/,
  /New Zealand Transverse Mercator 2000$/,
  /British National Grid$/,
  /^RGF93 v1 \/ Lambert-93$/,
  /^GDA2020 \/ MGA zone \d+$/,
  /^ETRS89 \/ UTM zone \d+N$/,
];

const searchTextsByCatalogue = new WeakMap<Catalogue, SearchTexts[]>();

/** Lowercase words without accents, each with a space on both sides. */
function normalizeWords(text: string): string {
  return foldText(` ${text} `).replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7af]+/g, ' ');
}

function buildSearchTexts({ epsgCode, name, area }: CatalogueEntry): SearchTexts {
  const nameWords = normalizeWords(name);
  const words = nameWords + normalizeWords(`${epsgCode} ${area.name} ${area.keywords}`);
  // "WGS 84" and "Arc 1960" are as often typed without the space.
  const joinedWords = nameWords.replace(/([a-z]) (?=\d)/g, '$1');
  const aliases = ALIASES.filter(([term]) => words.includes(term)).map(([, alias]) => alias);
  return { name: nameWords + joinedWords, all: `${words}${joinedWords}${aliases.join(' ')}` };
}

/** EPSG assigns codes in rising order, except that those from 20000 are its oldest. */
function getRecency({ epsgCode }: CatalogueEntry): number {
  return epsgCode < 20000 ? epsgCode : 0;
}

function getNationalRank({ name }: CatalogueEntry): number {
  const index = NATIONAL_GRID_PATTERNS.findIndex((pattern) => pattern.test(name));
  return index < 0 ? NATIONAL_GRID_PATTERNS.length : index;
}

function getSearchTexts(catalogue: Catalogue): SearchTexts[] {
  const texts = searchTextsByCatalogue.get(catalogue) ?? catalogue.entries.map(buildSearchTexts);
  searchTextsByCatalogue.set(catalogue, texts);
  return texts;
}

/**
 * The entries in whose name, code or area every word of `query` starts a word. An exact code comes
 * first, then the systems that cover `position`, then those whose name has the whole words. Covering
 * systems run from the national grid, then from the most local; the others from the newest.
 */
export function searchCatalogue(
  catalogue: Catalogue,
  query: string,
  position: GeographicPosition | null,
): SearchMatch[] {
  const words = normalizeWords(query.replace(/epsg/gi, ' ')).split(' ').filter(Boolean);
  const prefixes = words.map((word) => ` ${word}`);
  const texts = words.length > 0 ? getSearchTexts(catalogue) : [];
  const queryCode = words.length === 1 ? Number(words[0]) : null;

  const matches = catalogue.entries.flatMap((entry, index) => {
    if (!prefixes.every((prefix) => texts[index].all.includes(prefix))) return [];
    const coversPosition = position !== null && containsPosition(entry.area.bounds, position);
    const nameWordCount = prefixes.filter((word) => texts[index].name.includes(`${word} `)).length;
    const tier = entry.epsgCode === queryCode ? 2 : Number(coversPosition);
    // Areas of the same order of magnitude count as equal, so that the newer datum leads.
    const areaSize = coversPosition
      ? Math.round(Math.log10(computeAreaSize(entry.area.bounds)))
      : 0;
    const nationalRank = coversPosition ? getNationalRank(entry) : 0;
    return { entry, coversPosition, tier, nameWordCount, nationalRank, areaSize };
  });
  return matches.sort(
    (first, second) =>
      second.tier - first.tier ||
      second.nameWordCount - first.nameWordCount ||
      first.nationalRank - second.nationalRank ||
      first.areaSize - second.areaSize ||
      getRecency(second.entry) - getRecency(first.entry),
  );
}
