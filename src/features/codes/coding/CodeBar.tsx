import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatLabel, t } from '@/core/message';
import type { OpenLine } from '@/domain/fieldCodes/codedDrawing';
import { listKeyNames, listQuickCodes, toggleCommand } from '@/domain/fieldCodes/composeCode';
import { findCommandSpelling, findFieldCode } from '@/domain/fieldCodes/grammar';
import { findCommand, parseCode } from '@/domain/fieldCodes/parseCode';
import type { CommandType } from '@/model/codeLibrary';
import { useIsShortWindow } from '@/ui/compactLayout';
import { Column, Row } from '@/ui/layout';
import { MAX_CONTENT_WIDTH, SPACING } from '@/ui/theme';

import { COMMAND_LABELS } from '../codeLabels';
import { CodeSwatch } from '../CodeSwatch';
import { CodeDetailsSheet } from './CodeDetailsSheet';
import { CodeKey } from './CodeKey';
import { CodePickerSheet } from './CodePickerSheet';
import type { Coding } from './useCoding';

/** In dp: room for five capitals. */
const MIN_KEY_WIDTH = 70;

interface CodeBarProps {
  coding: Coding;
  /** Further `CodeKey`s for the last row, such as the instrument's offset shot. */
  children?: ReactNode;
}

/** Large keys for the recent codes, the open lines and the line commands of the next shot. */
export function CodeBar({ coding, children }: CodeBarProps): ReactElement | null {
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const [openSheet, setOpenSheet] = useState<'picker' | 'details' | null>(null);
  const { drawing, points, code, setCode } = coding;
  if (!drawing) return null;

  const { library, openLines } = drawing;
  const entry = parseCode(library, code).entries.at(-1);
  const selectedNames = listKeyNames(library, code);
  const findOpenLine = (name?: string): OpenLine | undefined =>
    openLines.find(({ stringName }) => stringName === name);
  const closeSheet = (): void => setOpenSheet(null);

  const columnCount = Math.floor(
    (Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg) / MIN_KEY_WIDTH,
  );
  const maxKeyCount = isShortWindow || width >= MAX_CONTENT_WIDTH ? columnCount : 2 * columnCount;
  const codeKeys = listQuickCodes(drawing, points.all, code, maxKeyCount - 1).map((name) => {
    const fieldCode = findFieldCode(library, name);
    const openLine = findOpenLine(name);
    return (
      <CodeKey
        key={name}
        role="radio"
        label={name}
        accessibilityLabel={openLine ? t('{name}, open line', { name }) : name}
        isSelected={selectedNames.includes(name)}
        onPress={() => setCode(name)}
        detail={fieldCode?.kind === 'line' ? t('new') : undefined}
      >
        {fieldCode && (openLine || fieldCode.kind !== 'line') ? (
          <CodeSwatch style={fieldCode} />
        ) : undefined}
      </CodeKey>
    );
  });
  const pickerKey = (
    <CodeKey key=" " role="button" label={t('Codes')} onPress={() => setOpenSheet('picker')} />
  );
  const keys = codeKeys.length > 0 ? [pickerKey, ...codeKeys] : [];
  const firstRowLength = keys.length > columnCount ? Math.ceil(keys.length / 2) : keys.length;

  const renderCommand = (type: CommandType, label: string, detail?: string): ReactElement | null =>
    code && entry?.fieldCode.kind === 'line' && findCommandSpelling(library, type) ? (
      <CodeKey
        role="checkbox"
        label={label}
        detail={detail}
        accessibilityLabel={formatLabel(COMMAND_LABELS[type])}
        isSelected={findCommand(entry, type) !== undefined}
        onPress={() => setCode(toggleCommand(library, code, type))}
      />
    ) : null;
  const { kind, attributes = [] } = entry?.fieldCode ?? {};
  const detailTexts = [
    ...(entry?.dimensions ?? []),
    ...coding.listAttributes(code).map(([, value]) => value),
  ];

  return (
    <Column gap="xs" role="group" aria-label={t('Code of the next point')} style={styles.bar}>
      {keys.length > 0 && <Row gap="xs">{keys.slice(0, firstRowLength)}</Row>}
      {keys.length > firstRowLength && <Row gap="xs">{keys.slice(firstRowLength)}</Row>}
      <Row gap="xs" isWrapping>
        {keys.length === 0 && pickerKey}
        {renderCommand('begin', t('Start'))}
        {renderCommand('end', t('End'))}
        {renderCommand('close', t('Close'))}
        {findOpenLine(entry?.stringName)?.isInCurve && entry && !findCommand(entry, 'begin')
          ? renderCommand('endCurve', t('End'), t('curve'))
          : renderCommand('beginCurve', t('Curve'))}
        {(kind === 'tree' || kind === 'manhole' || attributes.length > 0) && (
          <CodeKey
            role="button"
            label={t('{kind, select, tree {Size} manhole {Dip} other {Info}}', {
              kind: kind ?? '',
            })}
            detail={detailTexts.join(' · ')}
            onPress={() => setOpenSheet('details')}
          />
        )}
        {children}
      </Row>
      {openSheet === 'picker' && (
        <CodePickerSheet drawing={drawing} onPick={setCode} onClose={closeSheet} />
      )}
      {openSheet === 'details' && entry && (
        <CodeDetailsSheet coding={coding} entry={entry} onClose={closeSheet} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { width: '100%' } });
