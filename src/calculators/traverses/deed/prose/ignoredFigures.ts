import { COMPASS_POINT } from './compassWords';

const DIRECTION = `(?:due )?${COMPASS_POINT}[a-z]*`;
const DISTANCE = String.raw`(?:(?:for|at|and|a|distance|distant|of|about|approximately) ){0,5}L\d+(?: more or less)?`;
const LEG = String.raw`(?:(?:[BA]\d+|\b[nsew]|${DIRECTION})(?: (?:along|with|on) [^;BAL]{1,120}?)? ${DISTANCE}|L\d+ (?:B\d+|${DIRECTION}))`;
const LEGS = `${LEG}(?: (?:and )?${LEG}){0,5}`;
const LOCATING_VERB = String.raw`\b(?:bears?|brs\.?|lies|lying|being|is|located|situated?|stands)`;
const OFFSET_WORD = `(?:${DIRECTION}|(?:up|down)stream|distant|measured|perpendicular(?:ly)?|radially|normal|at|right|left|angles?|more|or|less|in|an?|direction|as|when|and|parallel|[nsew])`;

/** The figures that describe something other than the course. */
const IGNORED_PATTERNS = [
  // Record values.
  String.raw`\([^()]*\)|\[[^[\]]*\]`,
  // Ties from a corner to a witness mark or a control point.
  `${LOCATING_VERB} (?:(?:also|distant|about|approximately) )?${LEGS}`,
  `${LEGS} (?:distant )?(?:from|therefrom)\\b`,
  String.raw`\b(?:which|whence|witness|reference)\b[^B;]{0,240}bears B\d+`,
  String.raw`\b(?:said|which) point (?:also )?(?:being|is)\b[^;B]{0,400}L\d+ from\b`,
  // Widths and sizes.
  String.raw`L\d+ (?:wide|in width|in diameter|(?:public |private )?(?:roadway|road|street|alley|lane|easement|strip))`,
  String.raw`(?:width of|(?<!avenue |parcel |lot |tract |block )\ban?|\bthe|\bsaid|\bexisting) L\d+(?! radius|\d)`,
  String.raw`(?<!\b(?:line|course) )L\d+ (?:long|high|tall|deep|square|(?:in|above) (?:the )?ground)\b`,
  // Offsets.
  String.raw`L\d+ (?:${OFFSET_WORD} ){0,9}(?:of|from|therefrom|inside|outside|beyond|past)\b`,
  String.raw`\bdistant (?:thereon )?(?:${LEG}|L\d+)`,
  // A check on the direction.
  String.raw`\balso (?:forming|making) an? (?:[a-z]+ )?angle of A\d+`,
  // Coordinates.
  String.raw`\b(?:northing|easting|elevation|latitude|longitude|[xy]) (?:of )?[LA]\d+`,
].map((source) => new RegExp(source, 'g'));

/** Replaces the phrases that are ignored on purpose by underscores, so that positions do not change. */
export function maskIgnoredFigures(text: string): string {
  return IGNORED_PATTERNS.reduce(
    (maskedText, pattern) => maskedText.replace(pattern, (phrase) => '_'.repeat(phrase.length)),
    text,
  );
}

export function removeIgnoredFigures(text: string): string {
  return maskIgnoredFigures(text).replace(/ ?_+/g, '');
}

/** The tokens of the bearings, angles and lengths in `text`. */
export function listTokens(text: string): string[] {
  return text.match(/[BAL]\d+/g) ?? [];
}
