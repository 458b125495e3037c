import { formatLabel, type Label, msg } from '@/core/message';
import { foldText, hasWordPrefixes, splitSearchWords } from '@/core/searchText';
import type { CalculationSummary } from '@/model/calculation';

import type { CalculatorDefinition } from './core/definition';
import { CALCULATORS } from './registry';

/** Other names under which the trade knows each tool, by type. */
const TRADE_NAMES = new Map<string, Label>([
  ['traverse', msg('Bowditch, compass rule, loop closure, misclose, latitudes and departures')],
  ['area', msg('Acreage, shoelace, lot, parcel, plot, polygon, subdivide, hinge, sliding side')],
  [
    'curve',
    msg('Circular, simple, bend, spiral, clothoid, chord, degree of curve, deflection angles'),
  ],
  ['volume', msg('Earthworks, end area, prismoidal, Simpson, mass haul, quantities')],
  ['inverse', msg('Join, missing line, tie distance, bearing and distance, azimuth, COGO')],
  ['radiation', msg('Side shot, polar, forward, detail, COGO')],
  ['set-out', msg('Stakeout, layout, setting out')],
  ['intersection', msg('Bearing-bearing, distance-distance, trilateration, swing ties, COGO')],
  ['free-station', msg('Resection, three-point problem')],
  ['line-arc', msg('Baseline, reference line, station and offset, divide a line')],
  ['circle', msg('Centre, center, radius point')],
  ['transformation', msg('Helmert, similarity, rotate, translate, shift, scale, localization')],
  ['angle-traverse', msg('Theodolite, angular misclosure, transit rule, interior angles')],
  ['deed', msg('Map check, metes and bounds, legal description, plat, title plan')],
  [
    'level-book',
    msg(
      'Levelling, leveling, rise and fall, height of collimation, differential, reduced level, benchmark loop',
    ),
  ],
  ['two-peg-test', msg('Collimation, peg test')],
  ['vertical-curve', msg('Crest, sag, summit, parabola, K value, PVI')],
  [
    'alignment',
    msg('Alignment, centreline, centerline, corridor, profile, template, superelevation'),
  ],
  ['alignment-pegs', msg('Stations, stakes, stationing')],
  ['chainage-offset', msg('Station and offset, stationing')],
  ['cut-sheet', msg('Grade sheet, cut and fill')],
  ['cross-sections', msg('Catch point, batter, slope stake, earthworks')],
  [
    'building',
    msg('House, footprint, gridlines, batter boards, hurdles, setbacks, diagonals, piles'),
  ],
  ['as-built', msg('Pile survey, eccentricity, anchor bolts')],
  ['as-staked', msg('As-built, conformance, tolerance')],
  ['surface', msg('DTM, DEM, TIN, terrain model, contours, topo')],
  ['surface-volume', msg('Stockpile, borrow pit, excavation, earthworks')],
  ['surface-sections', msg('Long section, profile, earthworks')],
  [
    'tape',
    msg(
      'Add, subtract, sum, mean, average, unit conversion, converter, feet and inches, DMS, gon, acres',
    ),
  ],
  ['triangle', msg('Sine rule, cosine rule, Pythagoras, diagonal, trigonometry, solver')],
  ['slope', msg('Gradient, fall, rise over run, percent, batter, pitch, pipe invert')],
]);

/** The tools in which each word of `query` starts a word. Matches in the name come first. */
export function searchCalculators(query: string): CalculatorDefinition[] {
  const listMatches = (textCount: number): CalculatorDefinition[] =>
    CALCULATORS.filter(({ type, label, summary }) => {
      const texts = [label, TRADE_NAMES.get(type) ?? '', summary].slice(0, textCount);
      return hasWordPrefixes(texts.map(formatLabel).join(' '), query);
    });
  return [...new Set([1, 2, 3].flatMap(listMatches))];
}

/** The calculations in which each word of `query` is in the title, or matches the tool. */
export function searchCalculations(
  calculations: readonly CalculationSummary[],
  query: string,
): readonly CalculationSummary[] {
  return splitSearchWords(query).reduce((matches, word) => {
    const types = new Set(searchCalculators(word).map(({ type }) => type));
    return matches.filter(({ type, title }) => types.has(type) || foldText(title).includes(word));
  }, calculations);
}
