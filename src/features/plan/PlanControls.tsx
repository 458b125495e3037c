import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Layers from 'lucide-react-native/icons/layers';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatLabel, msg, t } from '@/core/message';
import type { Bounds } from '@/domain/geometry/plane';
import type { Rectangle, Size } from '@/reports/drawing/drawing';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { createStyleHook, RADIUS, SPACING, TARGET_SIZE } from '@/ui/theme';

import type { ViewActions } from './usePlanViewport';

interface PlanControlsProps {
  view: ViewActions;
  siteBounds: Bounds;
  isThinned: boolean;
  onOpenSheet: (name: 'find' | 'layers') => void;
}

const BUTTON_COUNT = 6;
const PAN_FRACTION = 1 / 3;
const PAN_BUTTONS = [
  { label: msg('Pan west'), icon: ArrowLeft, step: { x: PAN_FRACTION } },
  { label: msg('Pan north'), icon: ArrowUp, step: { y: PAN_FRACTION } },
  { label: msg('Pan south'), icon: ArrowDown, step: { y: -PAN_FRACTION } },
  { label: msg('Pan east'), icon: ArrowRight, step: { x: -PAN_FRACTION } },
];

/** The part of a view of `size` that the main row of buttons covers. */
export function getControlsArea(size: Size): Rectangle {
  const width = BUTTON_COUNT * TARGET_SIZE + SPACING.md;
  const height = TARGET_SIZE + SPACING.md;
  return { x: size.width - width, y: size.height - height, width, height };
}

export const PlanControls = memo(function PlanControls({
  view,
  siteBounds,
  isThinned,
  onOpenSheet,
}: PlanControlsProps): ReactElement {
  const styles = useStyles();
  const [hasPanButtons, setHasPanButtons] = useState(false);
  return (
    <Column gap="sm" style={styles.controls}>
      <Row gap="none" style={styles.group}>
        <IconButton label={t('Find a point')} icon={Search} onPress={() => onOpenSheet('find')} />
        <IconButton label={t('Layers')} icon={Layers} onPress={() => onOpenSheet('layers')} />
        <IconButton
          label={hasPanButtons ? t('Hide pan buttons') : t('Show pan buttons')}
          icon={Move}
          variant={hasPanButtons ? 'secondary' : 'plain'}
          onPress={() => setHasPanButtons(!hasPanButtons)}
        />
        <IconButton label={t('Fit all')} icon={Scan} onPress={() => view.fitBounds(siteBounds)} />
        <IconButton label={t('Zoom in')} icon={Plus} onPress={() => view.stepView({ factor: 2 })} />
        <IconButton
          label={t('Zoom out')}
          icon={Minus}
          onPress={() => view.stepView({ factor: 0.5 })}
        />
      </Row>
      {hasPanButtons && (
        <Row gap="none" style={styles.group}>
          {PAN_BUTTONS.map(({ label, icon, step }) => (
            <IconButton
              key={formatLabel(label)}
              label={formatLabel(label)}
              icon={icon}
              onPress={() => view.stepView(step)}
            />
          ))}
        </Row>
      )}
      {isThinned && (
        <View style={styles.notice}>
          <Badge status="info" label={t('Zoom in to see everything')} />
        </View>
      )}
    </Column>
  );
});

const useStyles = createStyleHook((colors) => ({
  controls: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  notice: { pointerEvents: 'none' },
  group: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
