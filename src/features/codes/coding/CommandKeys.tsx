import { type ReactElement, useState } from 'react';

import { formatLabel, t } from '@/core/message';
import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import { toggleCommand } from '@/domain/fieldCodes/composeCode';
import { findCommandSpelling } from '@/domain/fieldCodes/grammar';
import { findCommand, parseCode } from '@/domain/fieldCodes/parseCode';
import type { CommandType } from '@/model/codeLibrary';
import { truncateText } from '@/quantities/formatText';

import { COMMAND_LABELS } from '../codeLabels';
import { CodeDetailsSheet } from './CodeDetailsSheet';
import { CodeKey } from './CodeKey';
import type { Coding } from './useCoding';

/** The keys that apply to the last code of the next shot: its line commands, sizes and attributes. */
export function CommandKeys({
  coding,
  drawing,
}: {
  coding: Coding;
  drawing: CodedDrawing;
}): ReactElement | null {
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const { library, openLines } = drawing;
  const { code, setCode } = coding;
  const entry = parseCode(library, code).entries.at(-1);
  if (!code || !entry) return null;

  const { kind, attributes } = entry.fieldCode;
  const openLine = openLines.find(({ stringName }) => stringName === entry.stringName);
  const isInCurve = openLine?.isInCurve && !findCommand(entry, 'begin');
  const detailTexts = [
    ...entry.dimensions,
    ...coding.listAttributes(code).map(([, value]) => value),
  ];
  const renderCommand = (type: CommandType, label: string, detail?: string): ReactElement | null =>
    kind === 'line' && findCommandSpelling(library, type) ? (
      <CodeKey
        role="checkbox"
        label={label}
        detail={detail}
        accessibilityLabel={formatLabel(COMMAND_LABELS[type])}
        isSelected={findCommand(entry, type) !== undefined}
        onPress={() => setCode(toggleCommand(library, code, type))}
      />
    ) : null;

  return (
    <>
      {renderCommand('begin', t('Start'))}
      {renderCommand('end', t('End'))}
      {renderCommand('close', t('Close'))}
      {isInCurve
        ? renderCommand('endCurve', t('Curve'), t('ends'))
        : renderCommand('beginCurve', t('Curve'), t('starts'))}
      {(kind === 'tree' || kind === 'manhole' || attributes.length > 0) && (
        <CodeKey
          role="button"
          label={t('{kind, select, tree {Size} manhole {Dip} other {Info}}', { kind })}
          detail={truncateText(detailTexts.join(' · '), kind === 'line' ? 6 : 20)}
          onPress={() => setIsEditingDetails(true)}
        />
      )}
      {isEditingDetails && (
        <CodeDetailsSheet
          coding={coding}
          entry={entry}
          onClose={() => setIsEditingDetails(false)}
        />
      )}
    </>
  );
}
