import { type Label, msg } from '@/core/message';
import type { Warning } from '@/core/outcome';

/**
 * Error of a result ÷ error of its input, above which geometry is weak. At this limit, 5 mm of
 * control and centring error becomes 25 mm, which uses up an ordinary setting-out tolerance.
 */
const MAX_MAGNIFICATION = 5;

/** `cause` is a sentence; `subject` names what the error moves. */
export function checkMagnification(magnification: number, cause: Label, subject: Label): Warning[] {
  if (magnification <= MAX_MAGNIFICATION) return [];
  const multiple = magnification.toFixed(magnification < 10 ? 1 : 0);
  const message = msg(
    'Weak geometry. {cause} A small error moves {subject} {multiple} times as far; the limit is {limit}.',
    { cause, subject, multiple, limit: MAX_MAGNIFICATION },
  );
  return [{ code: 'weakGeometry', message }];
}
