import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { t } from '@/core/message';
import { listKeyNames, listQuickCodes } from '@/domain/fieldCodes/composeCode';
import { listCodeWarnings } from '@/domain/fieldCodes/drawingQueries';
import { useIsShortWindow } from '@/ui/compactLayout';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { MAX_CONTENT_WIDTH, SPACING } from '@/ui/theme';

import { CodeKey } from './CodeKey';
import { CodePickerSheet } from './CodePickerSheet';
import { CommandKeys } from './CommandKeys';
import { QuickCodeKey } from './QuickCodeKey';
import type { Coding } from './useCoding';

/** In dp: room for five capitals. */
const MIN_KEY_WIDTH = 70;
const MIN_SINGLE_ROW_KEY_COUNT = 9;

/** A curve is flagged at its first point, which is a few shots before the one that ends it. */
const WARNED_SHOT_COUNT = 4;

interface CodeBarProps {
  coding: Coding;
  /** Keeps every key in view in a short window, for example while one of `children` is in effect. */
  isForcedOpen?: boolean;
  /** Further `CodeKey`s for the last row, such as the instrument's offset shot. */
  children?: ReactNode;
}

/** Large keys for the recent codes, the open lines and the line commands of the next shot. */
export function CodeBar({ coding, isForcedOpen, children }: CodeBarProps): ReactElement | null {
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const [isPicking, setIsPicking] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  const [barWidth, setBarWidth] = useState(0);
  const { drawing, points, code, setCode } = coding;
  if (!drawing) return null;

  const hasCommands = code !== null && code !== coding.getFollowingCode(code);
  const isCollapsed = isShortWindow && !isOpen && !isForcedOpen && !hasCommands;
  const columnCount = Math.floor(
    (barWidth || Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg) / MIN_KEY_WIDTH,
  );
  const maxKeyCount =
    isShortWindow || columnCount >= MIN_SINGLE_ROW_KEY_COUNT ? columnCount : 2 * columnCount;
  const selectedNames = listKeyNames(drawing.library, code);
  const codeKeys = listQuickCodes(drawing, points.all, code, maxKeyCount - 1).map((name) => (
    <QuickCodeKey
      key={`code:${name}`}
      drawing={drawing}
      name={name}
      isSelected={selectedNames.includes(name)}
      onPress={() => setCode(name)}
    />
  ));
  const pickerKey = (
    <CodeKey key="picker" role="button" label={t('Codes')} onPress={() => setIsPicking(true)} />
  );
  const toggleKey = (
    <CodeKey
      key="toggle"
      role="button"
      label={isCollapsed ? t('More') : t('Less')}
      onPress={() => setIsOpen(isCollapsed)}
    />
  );
  const hasCodeRow = codeKeys.length > 0;
  const keys = [isShortWindow ? toggleKey : pickerKey, ...codeKeys];
  const firstRowLength = keys.length > columnCount ? Math.ceil(keys.length / 2) : keys.length;
  const recentPoints = points.all.slice(-WARNED_SHOT_COUNT);
  const warning = listCodeWarnings(drawing).find(({ point }) => recentPoints.includes(point));

  return (
    <Column
      gap="xs"
      role="group"
      aria-label={t('Code of the next point')}
      style={styles.bar}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
    >
      {warning && (
        <Badge
          status="warning"
          label={t('{name}: {message}', { name: warning.point.name, message: warning.message })}
        />
      )}
      {hasCodeRow && <Row gap="xs">{keys.slice(0, firstRowLength)}</Row>}
      {keys.length > firstRowLength && <Row gap="xs">{keys.slice(firstRowLength)}</Row>}
      {!(isCollapsed && hasCodeRow) && (
        <Row gap="xs" isWrapping>
          {(!hasCodeRow || isShortWindow) && pickerKey}
          <CommandKeys coding={coding} drawing={drawing} />
          {children}
        </Row>
      )}
      {isPicking && (
        <CodePickerSheet drawing={drawing} onPick={setCode} onClose={() => setIsPicking(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { width: '100%' } });
