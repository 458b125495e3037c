import { listTokens, removeIgnoredFigures } from './ignoredFigures';

type Element =
  | 'radius'
  | 'arc'
  | 'delta'
  | 'chord'
  | 'chordBearing'
  | 'chordDeflection'
  | 'tangentBearing'
  | 'tangentLength'
  | 'degreeOfCurve'
  | 'toCentre'
  | 'fromCentre'
  | 'radial';

/** The token of each element that a text states. */
export type CurveElements = Partial<Record<Element, string>>;

/** A pattern, and the element that each of its groups captures. */
type ElementPattern = [source: string, ...elements: Element[]];

const LENGTH = String.raw`(?:of |is |being )?([LN]\d+)`;
/** An item number can stand between a label and its bearing. */
const BEARING = String.raw`(?:distance between the N\d+ )?(?:[a-z]+ ){0,9}(?:N\d+ \. )?([BA]\d+)`;
const FOLLOWING_LENGTH = String.raw`(?: (?:degrees )?(?:and |for |with )?(?:a )?(?:(?:distance|length) (?:of )?)?([LN]\d+))?`;

const RECORD_VALUES = / ?\((?=[^()]*\b(?:record|deed|plat|called)\b)[^()]*\)/g;

const BRACKETED_DATA = /\((?=[^()]*\b(?:chord|radius|arc|curve)\b)([^()]*)\)/g;

function compilePatterns(patterns: ElementPattern[]): { pattern: RegExp; names: Element[] }[] {
  return patterns.map(([source, ...names]) => ({ pattern: new RegExp(source), names }));
}

/** Each pattern removes its match, so the specific forms come before the general ones. */
const LABELLED_PATTERNS = compilePatterns([
  [String.raw`chord (?:[a-z]+ ){0,3}deflect[a-z]* (?:[a-z]+ ){0,4}(A\d+)`, 'chordDeflection'],
  [String.raw`degree of curv[a-z]* (?:of )?(A\d+)|(A\d+) curve`, 'degreeOfCurve', 'degreeOfCurve'],
  [String.raw`(?:angle|delta|δ|\bd) (?:of |is )?(A\d+)`, 'delta'],
  [
    String.raw`(?:cent(?:er|re)|radius point) (?:[a-z]+ ){0,4}(?:bears|lies|bearing) (B\d+)${FOLLOWING_LENGTH}`,
    'toCentre',
    'radius',
  ],
  [
    String.raw`(?:radius|\brad\.?|\br) (?:(?:has a )?(?:length|distance) |of which )?${LENGTH}`,
    'radius',
  ],
  [String.raw`(L\d+) radius`, 'radius'],
  [
    String.raw`radial (?:line |bearing )?(?:from (?:said|which|this) point|to (?:the|its) cent(?:er|re)|in\b) ${BEARING}`,
    'toCentre',
  ],
  [
    String.raw`(?:radial (?:line |bearing )?(?:of said curve )?to|to which (?:point |beginning )?a radial) ${BEARING}`,
    'fromCentre',
  ],
  [String.raw`radial ${BEARING}`, 'radial'],
  [String.raw`tangent (?:which |that )?(?:bearing|bears) (?:of )?(B\d+)`, 'tangentBearing'],
  [String.raw`(?:tangent|\bt) (?:length |distance )?(?:of )?(L\d+)`, 'tangentLength'],
  [
    String.raw`(?:chord|\bch?|\blc|\bcd) (?:length |distance |line )?${LENGTH}(?: (?:[a-z]+ ){0,4}(B\d+))?`,
    'chord',
    'chordBearing',
  ],
  [String.raw`(?:chord|\bcb|\bchb?) ${BEARING}${FOLLOWING_LENGTH}`, 'chordBearing', 'chord'],
  [String.raw`(B\d+) (?:a distance of )?(L\d+) chord`, 'chordBearing', 'chord'],
  [String.raw`(?:\barc|\bl) (?:length |distance )?${LENGTH}`, 'arc'],
]);
const UNLABELLED_PATTERNS = compilePatterns([
  [String.raw`(?:length|distance) ${LENGTH}`, 'arc'],
  [String.raw`(L\d+)`, 'arc'],
  [String.raw`(A\d+)`, 'delta'],
]);

/** The elements that `text` states, and its other figures that are not ignored on purpose. */
export function readCurveElements(text: string): {
  elements: CurveElements;
  otherTokens: string[];
} {
  const elements: CurveElements = {};
  const otherTokens: string[] = [];
  function takeElements(source: string, patterns: typeof LABELLED_PATTERNS): string {
    return patterns.reduce((remainder, { pattern, names }) => {
      const match = pattern.exec(remainder);
      names.forEach((name, index) => {
        const token = match?.[index + 1];
        if (token && elements[name]) otherTokens.push(token);
        else if (token) elements[name] = token;
      });
      return match ? remainder.replace(match[0], '|') : remainder;
    }, source);
  }
  const unlabelledText = takeElements(
    text.replace(RECORD_VALUES, '').replace(BRACKETED_DATA, '$1'),
    LABELLED_PATTERNS,
  );
  const remainder = takeElements(removeIgnoredFigures(unlabelledText), UNLABELLED_PATTERNS);
  return { elements, otherTokens: [...otherTokens, ...listTokens(remainder)] };
}
