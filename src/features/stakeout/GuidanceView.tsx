import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import Navigation from 'lucide-react-native/icons/navigation-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { msg, t } from '@/core/message';
import { isWithinTolerance } from '@/domain/stakeout/deviation';
import { findInconclusiveReason } from '@/domain/stakeout/fixQuality';
import { selectBullseyeRange } from '@/domain/stakeout/guidance';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { useCaptureSettingsWriter } from '@/features/measurement/useCaptureSettingsWriter';
import { describeEntry } from '@/quantities/formatEntry';
import { METRES_PER_UNIT } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { useHasLargeText, useIsShortWindow } from '@/ui/compactLayout';
import { Column } from '@/ui/layout';
import { MenuSheet } from '@/ui/MenuSheet';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/ui/theme';

import { type Bullseye, GuidanceDial } from './GuidanceDial';
import type { StakeState } from './useStakeState';

const DIRECTION_OPTIONS = [
  {
    value: 'compass',
    icon: Compass,
    label: msg('Compass'),
    detail: msg('Forward and right, from where the phone points'),
  },
  {
    value: 'travel',
    icon: Footprints,
    label: msg('Walking direction'),
    detail: msg('Forward and right, from your last steps. Use it near steel.'),
  },
  {
    value: 'north',
    icon: Navigation,
    label: msg('North up'),
    detail: msg('North and east, on the grid'),
  },
] as const;

function DirectionButton({ label }: { label: string }): ReactElement {
  const writeSettings = useCaptureSettingsWriter();
  const hasLargeText = useHasLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const items = DIRECTION_OPTIONS.map(({ value, ...item }) => ({
    ...item,
    onPress: () => writeSettings({ stakeDirection: value }),
  }));
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={t('Direction: {label}', { label })}
        icon={hasLargeText ? undefined : Compass}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={t('Direction')} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** The dial, with the source of its direction and its scale. */
export function GuidanceView({ state }: { state: StakeState }): ReactElement {
  const { quality, direction, solution, guidance } = state;
  const tolerance = useCurrentProject().capture.stakeTolerance;
  const format = useEntryFormat();
  // Large text leaves the dial as little height as a short window does.
  const hasLargeText = useHasLargeText();
  const isShort = useIsShortWindow() || hasLargeText;
  const accuracy = quality?.horizontal ?? null;
  const distance = guidance?.distance ?? Infinity;
  const unitLength = METRES_PER_UNIT[format.lengthUnit];
  const [previousRange, setPreviousRange] = useState<number | null>(null);
  const range = selectBullseyeRange({ distance, tolerance, accuracy, unitLength }, previousRange);
  if (range !== previousRange) setPreviousRange(range);

  const isOnTarget =
    quality !== null &&
    isWithinTolerance(distance, tolerance) &&
    !findInconclusiveReason(quality, { subject: 'position', tolerance });
  const isUnresolved = !isOnTarget && distance <= Math.max(tolerance, accuracy ?? 0);
  const lineBearing = solution?.linePosition?.station.bearing ?? null;
  const bullseye: Bullseye | null =
    range === null ? null : { range, tolerance, accuracy, lineBearing, isOnTarget };
  const rangeText =
    range !== null && t('Radius {radius}', { radius: describeEntry(range, 'length', format) });
  return (
    <Column gap="none" isExpanded style={isShort && styles.sideBySide}>
      <GuidanceDial guidance={guidance} heading={direction.heading ?? 0} bullseye={bullseye} />
      <Column gap="none" style={isShort ? styles.sideCaption : styles.bottomCaption}>
        <DirectionButton label={direction.label} />
        <Column gap="none" style={!isShort && styles.scale}>
          {isOnTarget && <Badge status="success" label={t('Within tolerance')} />}
          {isUnresolved && <Badge status="warning" label={t('Within GPS error')} />}
          {rangeText && (
            <Text
              variant="label"
              align={isShort ? 'center' : 'right'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {rangeText}
            </Text>
          )}
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  sideCaption: { width: 148, alignItems: 'center', justifyContent: 'center' },
  bottomCaption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  scale: { maxWidth: '55%' },
});
