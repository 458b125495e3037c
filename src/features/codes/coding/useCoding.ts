import { useState } from 'react';

import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import { getFollowingCode } from '@/domain/fieldCodes/composeCode';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { type CodeEntry, parseCode } from '@/domain/fieldCodes/parseCode';
import type { PointAttribute } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { useCodedDrawing, useCodeLibrary } from '../useCodedDrawing';

/** The code and attributes of the next shot, on any measuring screen. */
export interface Coding {
  points: PointList;
  /** Undefined until it has first been built. */
  drawing: CodedDrawing | undefined;
  /** As it is stored, with its commands. */
  code: string | null;
  setCode(code: string | null): void;
  /** `code` without its commands and sizes. */
  getFollowingCode(code: string): string;
  /** The last values entered for the attributes that `code` has. */
  listAttributes(code: string | null): PointAttribute[];
  setAttributes(stringName: string, attributes: PointAttribute[]): void;
  /**
   * Drops the commands and sizes of `storedCode`, which belong to its point alone. A code that was
   * chosen since this render is kept.
   */
  advanceCode(storedCode: string | null): void;
}

/** `lastCode` is that of the screen's last shot, which the next one repeats until another is chosen. */
export function useCoding(points: PointList, lastCode: string | null): Coding {
  const library = useCodeLibrary() ?? DEFAULT_CODE_LIBRARY;
  const drawing = useCodedDrawing();
  const [choice, setChoice] = useState<{ code: string | null } | null>(null);
  const [enteredAttributes, setEnteredAttributes] = useState(new Map<string, PointAttribute[]>());
  const followCode = (code: string | null): string | null =>
    code && getFollowingCode(library, code);

  function listEntryAttributes({ stringName, fieldCode }: CodeEntry): PointAttribute[] {
    const openLine = drawing?.openLines.find((line) => line.stringName === stringName);
    const values = enteredAttributes.get(stringName) ?? openLine?.lastPoint.attributes ?? [];
    return values.filter(([name]) =>
      fieldCode.attributes.some((attribute) => attribute.name === name),
    );
  }

  return {
    points,
    drawing,
    code: choice ? choice.code : followCode(lastCode),
    setCode: (code) => setChoice({ code }),
    getFollowingCode: (code) => getFollowingCode(library, code),
    listAttributes: (code) => [
      ...new Map(parseCode(library, code).entries.flatMap(listEntryAttributes)),
    ],
    setAttributes: (stringName, attributes) =>
      setEnteredAttributes(new Map(enteredAttributes).set(stringName, attributes)),
    advanceCode: (storedCode) =>
      setChoice((current) => (current === choice ? { code: followCode(storedCode) } : current)),
  };
}
