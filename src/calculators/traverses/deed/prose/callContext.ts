import type { Message } from '@/core/message';
import { formatEntry } from '@/quantities/formatEntry';
import { type EntryKind, parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import type { NamedLines } from './namedLines';
import type { TokenizedText } from './tokenizeText';

/** The texts of one row of the Calls table, by column key. */
export type Cells = Record<string, string>;

export interface ParsedCall {
  cells: Cells;
  /** The tokens that gave `cells`. */
  usedTokens: string[];
  /** The phrases of the tokenized text, other than figures, that gave `cells`. */
  usedPhrases: (string | undefined)[];
  /** Neither used nor ignored on purpose. The clause counts as read only when there are none. */
  unusedTokens: string[];
  /** Tells the user how the direction was found. */
  note?: Message;
  isAssumed?: boolean;
  /** A curve whose `cells` lack only `type`. It does not count as read. */
  lacksTurn?: boolean;
}

/** What the text before a clause has established. */
export interface CallContext {
  tokens: TokenizedText;
  format: EntryFormat;
  /** The end of the previous clause, which can introduce a curve. */
  introduction: string;
  previousCells: Cells | null;
  /** The direction in which the previous call ends. */
  entryBearing: number | null;
  /** 1 when the last interior angle was on the right, -1 on the left, and 0 before the first. */
  interiorSign: number;
  /** The bearing from which azimuths are measured. */
  azimuthOrigin: 0 | 180;
  namedLines: NamedLines;
  /** Set for a description that states no bearing, and relates its lines to one another. */
  canAssume: boolean;
}

export function parseText(
  text: string | undefined,
  kind: EntryKind,
  format: EntryFormat,
): number | null {
  const result = parseEntry(text ?? '', kind, format);
  return result.ok ? result.value : null;
}

export function parseToken(
  token: string | undefined,
  kind: EntryKind,
  context: CallContext,
): number | null {
  return parseText(token && context.tokens.getFigure(token).value, kind, context.format);
}

/** The text of a bearing cell for a quadrant bearing or an azimuth; null when it is out of range. */
export function readBearingText(token: string, context: CallContext): string | null {
  const bearing = parseToken(token, 'bearing', context);
  if (bearing === null) return null;
  if (token.startsWith('B') || context.azimuthOrigin === 0)
    return context.tokens.getFigure(token).value;
  return formatEntry(bearing + context.azimuthOrigin, 'bearing', context.format);
}
