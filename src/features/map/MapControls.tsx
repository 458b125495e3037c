import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Layers from 'lucide-react-native/icons/layers';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatLabel, msg, t } from '@/core/message';
import { type Bounds, type PlanePoint } from '@/model/geometry';
import { type Rectangle, type Size } from '@/reports/drawing/drawing';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { showToast } from '@/ui/overlay/toast';
import { createStyleHook, RADIUS, SPACING, TARGET_SIZE } from '@/ui/theme';

import { fitView, panView, type SiteView, zoomView } from './siteView';
import type { SetSiteView } from './useSiteView';

interface MapControlsProps {
  mode: SiteView['mode'];
  setView: SetSiteView;
  siteBounds: Bounds | null;
  /** The zoom buttons magnify about it. */
  subject: PlanePoint | undefined;
  canFollow: boolean;
  onOpenSheet?: (name: 'find' | 'layers') => void;
  /** Badges, shown above the buttons. */
  children: ReactNode;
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
export function getControlsArea(size: Size, canFollow: boolean): Rectangle {
  const width = (BUTTON_COUNT + Number(canFollow)) * TARGET_SIZE + SPACING.lg;
  const height = TARGET_SIZE + SPACING.md;
  return { x: size.width - width, y: size.height - height, width, height };
}

export function MapControls(props: MapControlsProps): ReactElement {
  const { mode, setView, siteBounds, subject, onOpenSheet } = props;
  const styles = useStyles();
  const [hasPanButtons, setHasPanButtons] = useState(false);
  const isFollowing = mode === 'follow' || mode === 'followRequested';

  const fitSite = (): void => {
    if (siteBounds) setView(({ size }) => fitView(siteBounds, size, 'fit'));
    else showToast({ message: t('There are no points on the map yet.') });
  };

  return (
    <Column gap="sm" style={styles.controls}>
      <Row gap="xs" style={styles.mainRow}>
        {props.canFollow && (
          <View style={styles.group}>
            <IconButton
              label={isFollowing ? t('Following my position') : t('Follow my position')}
              icon={isFollowing ? LocateFixed : Locate}
              variant={isFollowing ? 'secondary' : 'plain'}
              onPress={() => setView((view) => ({ ...view, mode: 'followRequested' }))}
            />
          </View>
        )}
        <Row gap="none" style={styles.group}>
          {onOpenSheet && (
            <>
              <IconButton
                label={t('Find a point')}
                icon={Search}
                onPress={() => onOpenSheet('find')}
              />
              <IconButton label={t('Layers')} icon={Layers} onPress={() => onOpenSheet('layers')} />
            </>
          )}
          <IconButton
            label={hasPanButtons ? t('Hide pan buttons') : t('Show pan buttons')}
            icon={Move}
            variant={hasPanButtons ? 'secondary' : 'plain'}
            onPress={() => setHasPanButtons(!hasPanButtons)}
          />
          <IconButton label={t('Fit all')} icon={Scan} onPress={fitSite} />
          <IconButton
            label={t('Zoom in')}
            icon={Plus}
            onPress={() => setView((view) => zoomView(view, 2, subject))}
          />
          <IconButton
            label={t('Zoom out')}
            icon={Minus}
            onPress={() => setView((view) => zoomView(view, 0.5, subject))}
          />
        </Row>
      </Row>
      {hasPanButtons && (
        <Row gap="none" style={styles.group}>
          {PAN_BUTTONS.map(({ label, icon, step }) => (
            <IconButton
              key={label.id}
              label={formatLabel(label)}
              icon={icon}
              onPress={() => setView((view) => panView(view, step))}
            />
          ))}
        </Row>
      )}
      <Column gap="xs" style={styles.badges}>
        {props.children}
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  mainRow: {
    maxWidth: '100%',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  badges: { maxWidth: '100%', alignItems: 'flex-end', pointerEvents: 'none' },
  group: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
