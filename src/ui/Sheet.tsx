import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/core/message';

import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { FocusBoundaryContext } from './focusChain';
import { Frame } from './Frame';
import { Row } from './layout';
import { OverlayHost } from './overlay/OverlayHost';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACING, useIsWideLayout } from './theme';

interface SheetProps {
  title: string;
  /** The bottom bar's buttons, with the main action last. */
  actions?: ReactNode;
  /** Takes the full height and gives it to the children, with no scrolling or margin. */
  isFullBleed?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A dialog at the bottom of a phone, or centred in a wide window. It is open while mounted. iOS
 * cannot dismiss it together with a sheet or share sheet above it; see `runAfterDismissal`.
 */
export function Sheet({
  title,
  actions,
  isFullBleed,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const heightStyle = isFullBleed ? styles.fullHeight : styles.contentHeight;
  return (
    <Dialog label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { paddingLeft: insets.left, paddingRight: insets.right },
          isWide && styles.wideScrim,
        ]}
      >
        {/* A sheet with actions holds input, which a stray touch beside it must not discard. */}
        {!actions && (
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        )}
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            heightStyle,
            { marginTop: insets.top + SPACING.xl, paddingBottom: insets.bottom },
            isWide && styles.wideSheet,
          ]}
        >
          <FocusBoundaryContext value={null}>
            <Frame actions={actions}>
              <Row style={styles.header}>
                <Text
                  variant="heading"
                  role="heading"
                  aria-level={2}
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {title}
                </Text>
                <IconButton label={t('Close')} icon={X} onPress={onClose} />
              </Row>
              <View style={heightStyle}>
                {isFullBleed ? children : <ScrollArea isCompact>{children}</ScrollArea>}
                <OverlayHost isInSheet />
              </View>
            </Frame>
          </FocusBoundaryContext>
        </View>
      </KeyboardAvoidingView>
    </Dialog>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  wideScrim: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 600,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.background,
  },
  wideSheet: { marginBottom: SPACING.xl, borderRadius: RADIUS.panel, borderWidth: 1 },
  fullHeight: { flex: 1 },
  contentHeight: { flexShrink: 1 },
  header: { justifyContent: 'space-between', padding: SPACING.sm, paddingLeft: SPACING.lg },
}));
