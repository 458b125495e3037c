import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SolutionStatus } from '@/features/location/receiver/SolutionStatus';
import { useScreenAwake } from '@/features/location/useScreenAwake';
import { useIsShortWindow } from '@/ui/compactLayout';
import { useKeypadTarget } from '@/ui/keypad/keypadStore';
import { ScrollArea } from '@/ui/ScrollArea';
import { createStyleHook, SPACING, useIsWideLayout } from '@/ui/theme';

import { GpsStatusBar } from './GpsStatusBar';

/** Memoized, because stakeout renders the layout on every fix. */
const StatusBar = memo(GpsStatusBar);

const MIN_HEIGHT_FOR_OPTIONAL_VIEW = 700;

interface LiveLayoutProps {
  /** The map or the guidance dial, which takes the space that the readout leaves. */
  view: ReactNode;
  /** On a short screen, the children also take the space of `view`. */
  isViewOptional?: boolean;
  /** The default is the GPS status. */
  statusBar?: ReactNode;
  /** The readout, under the GPS status. */
  children: ReactNode;
}

/** The body of capture and stakeout. It keeps the screen awake. */
export function LiveLayout({
  view,
  isViewOptional,
  statusBar,
  children,
}: LiveLayoutProps): ReactElement {
  useScreenAwake();
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const isSideBySide = useIsWideLayout() || width > 1.5 * height;
  // In a short window the satellites follow the readout, which they would push out of sight.
  const isShort = useIsShortWindow();
  const hasGpsStatus = statusBar === undefined;
  const hasSpace = !isViewOptional || height >= MIN_HEIGHT_FOR_OPTIONAL_VIEW * fontScale;
  const hasView = (useKeypadTarget() === null && hasSpace) || isSideBySide;
  return (
    <View style={[styles.body, isSideBySide && styles.row]}>
      <ScrollArea
        isCompact
        frameStyle={isSideBySide && styles.sidePanel}
        contentStyle={styles.panelContent}
      >
        {hasGpsStatus ? <StatusBar hasSolution={!isShort} /> : statusBar}
        {children}
        {hasGpsStatus && isShort && <SolutionStatus />}
      </ScrollArea>
      {hasView && <View style={styles.view}>{view}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  body: { flex: 1 },
  row: { flexDirection: 'row' },

  sidePanel: {
    flexGrow: 0,
    flexShrink: 0,
    width: '50%',
    maxWidth: 440,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
  panelContent: { maxWidth: '100%', gap: SPACING.sm, paddingBottom: SPACING.sm },
  view: { flex: 1, minHeight: 136 },
}));
