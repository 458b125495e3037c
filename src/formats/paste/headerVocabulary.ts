/** Field book names of a column, by its normalized label id. An earlier name is preferred. */
export const LABEL_SYNONYMS: Record<string, string[] | undefined> = {
  bearing: ['azimuth', 'az', 'brg', 'wcb', 'direction'],
  distance: ['horizontal distance', 'hd', 'length'],
  angle: ['horizontal angle', 'ha', 'hz', 'direction'],
  direction: ['horizontal angle', 'ha', 'hz', 'angle'],
  zenith: ['zenith angle', 'za', 'va', 'v'],
  'instrument height': ['hi', 'ih'],
  'target height': ['ht', 'th', 'hr', 'rod height'],
  chainage: ['ch', 'station', 'sta', 'stn'],
  backsight: ['bs', 'b s', 'back sight'],
  intermediate: ['is', 'i s', 'intermediate sight'],
  foresight: ['fs', 'f s', 'fore sight'],
  level: ['rl', 'elevation', 'elev'],
  ground: ['ground level', 'level', 'rl', 'elevation', 'elev'],
  name: ['point', 'pt', 'id', 'no'],
  point: ['name', 'pt', 'station', 'stn', 'remarks'],
  'to station': ['to', 'name', 'point'],
  code: ['description', 'desc'],
};
/** Beside a zenith angle, the distance is a slope distance. */
export const SLOPE_DISTANCE_SYNONYMS = ['slope distance', 'sd'];

/** The last words of a normalized header, and the angle format or entry suffix that they name. */
export const UNIT_PATTERNS = Object.entries({
  dms: 'dms|d m s|deg min sec|(d+|deg) mm ?ss',
  decimal: '(decimal )?deg(rees)?|decimal|dd',
  gon: 'gons?|grads',
  volume: '(m|ft|yd) ?3|cu (m|ft|yd)|cy',
  'us-ft': '(sq )?(us ?(survey )?(ft|feet)|ft us)2?',
  ft: '(sq )?(ft|feet)2?|sf',
  m: '(sq )?(m|metres|meters)2?',
  cm: 'cm',
  mm: 'mm',
}).map(([unit, source]) => [unit, new RegExp(`(^| )(${source})$`)] as const);

export const AREA_UNIT_PREFIX = 'sq ';
