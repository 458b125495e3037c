import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatLabel, type Label, msg, t } from '@/core/message';
import type { StakeTarget } from '@/domain/stakeout/stakeTarget';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { LivePanel, LiveValue } from '@/features/liveView/LivePanel';
import { METRES_PER_UNIT } from '@/quantities/units';
import { useIsShortWindow } from '@/ui/compactLayout';
import { Icon, type IconSource } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';

import type { StakeState } from './useStakeState';

interface CellProps extends Partial<Pick<ComponentProps<typeof LiveValue>, 'kind' | 'variant'>> {
  label: Label;
  icon?: IconSource;
  value: number | null;
  /** Drops decimals from a long move, where they would only flicker and crowd the line. */
  isMove?: boolean;
}

const MAX_MOVE_DIGIT_COUNT = 5;

type Heading = Pick<CellProps, 'label' | 'icon'>;

/** The headings of a positive and of a negative value. */
const SIGNED_HEADINGS = {
  forward: [
    { label: msg('Forward'), icon: ArrowUp },
    { label: msg('Back'), icon: ArrowDown },
  ],
  right: [
    { label: msg('Right'), icon: ArrowRight },
    { label: msg('Left'), icon: ArrowLeft },
  ],
  north: [
    { label: msg('North'), icon: ArrowUp },
    { label: msg('South'), icon: ArrowDown },
  ],
  east: [
    { label: msg('East'), icon: ArrowRight },
    { label: msg('West'), icon: ArrowLeft },
  ],
  cut: [
    { label: msg('Cut'), icon: ArrowDownToLine },
    { label: msg('Fill'), icon: ArrowUpToLine },
  ],
  offset: [{ label: msg('Offset right') }, { label: msg('Offset left') }],
} satisfies Record<string, [Heading, Heading]>;

function describeSigned(key: keyof typeof SIGNED_HEADINGS, value: number | null): CellProps {
  if (value === null) return { label: SIGNED_HEADINGS[key][0].label, value };
  return { ...SIGNED_HEADINGS[key][value < 0 ? 1 : 0], value: Math.abs(value) };
}

const SHORT_WINDOW_VARIANTS = {
  readout: 'title',
  title: 'heading',
  heading: 'heading',
} as const;

function Cell({
  label,
  icon,
  kind = 'length',
  variant = 'title',
  value,
  isMove,
}: CellProps): ReactElement {
  const { lengthUnit, decimals } = useDisplayFormat();
  const isShort = useIsShortWindow();
  const digitCount = ((value ?? 0) / METRES_PER_UNIT[lengthUnit]).toFixed(0).length;
  return (
    <Column accessible testID={`guidance-${formatLabel(label)}`} gap="none" style={styles.cell}>
      <Row gap="xs">
        {icon && <Icon source={icon} color="onReadout" size={16} />}
        <Text
          variant="strongLabel"
          color="onReadoutMuted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {formatLabel(label)}
        </Text>
      </Row>
      <LiveValue
        kind={kind}
        variant={isShort ? SHORT_WINDOW_VARIANTS[variant] : variant}
        value={value}
        decimals={
          isMove ? Math.max(0, Math.min(decimals, MAX_MOVE_DIGIT_COUNT - digitCount)) : decimals
        }
      />
    </Column>
  );
}

function listCellRows(kind: StakeTarget['design']['kind'], state: StakeState): CellProps[][] {
  const { position, direction, solution, guidance, deviation } = state;
  const deltaZ = deviation?.deltaZ ?? null;
  const level =
    deltaZ === null ? { label: t('Cut or fill'), value: null } : describeSigned('cut', deltaZ);
  if (kind === 'surface') {
    return [
      [{ ...level, variant: 'readout' }],
      [
        { label: t('Design level'), value: solution?.target?.z ?? null },
        { label: t('Ground level'), value: position?.elevation ?? null },
      ],
    ];
  }
  const moveKeys =
    direction.heading === null ? (['north', 'east'] as const) : (['forward', 'right'] as const);
  const rows: CellProps[][] = [
    [
      { label: t('Distance'), value: guidance?.distance ?? null, variant: 'readout', isMove: true },
      level,
    ],
    moveKeys.map((key) => ({ ...describeSigned(key, guidance?.[key] ?? null), isMove: true })),
  ];
  if (kind === 'line') {
    const { station, offset } = solution?.linePosition ?? {};
    const label = station?.isBeyondEnd ? t('Ch, off the end') : t('Chainage');
    rows.push([
      { label, kind: 'chainage', value: station?.chainage ?? null, variant: 'heading' },
      {
        ...(offset === undefined
          ? { label: t('Offset'), value: null }
          : describeSigned('offset', offset)),
        variant: 'heading',
      },
    ]);
  }
  return rows;
}

export function GuidanceReadout({
  target,
  state,
}: {
  target: StakeTarget;
  state: StakeState;
}): ReactElement {
  return (
    <LivePanel label={t('Guidance')}>
      {listCellRows(target.design.kind, state).map((cells, rowIndex) => (
        <Row key={rowIndex} isWrapping style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <Cell key={columnIndex} {...cell} />
          ))}
        </Row>
      ))}
    </LivePanel>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cell: { minWidth: '48%' },
});
