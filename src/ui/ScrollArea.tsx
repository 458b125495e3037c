import { createContext, type ReactElement, type ReactNode, use, useCallback, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './theme';

type RevealView = (view: View | null, alignment?: 'nearest' | 'start') => void;

const RevealContext = createContext<RevealView>(() => undefined);

/** Returns a function that scrolls a descendant of the enclosing `ScrollArea` into view. */
export function useRevealView(): RevealView {
  return use(RevealContext);
}

interface ScrollAreaProps {
  /** Takes only the height of its content, as in a sheet. */
  isCompact?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolling content with the screen margin, a readable maximum width and spaced children. */
export function ScrollArea({
  isCompact,
  frameStyle,
  contentStyle,
  children,
}: ScrollAreaProps): ReactElement {
  const frameRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealView = useCallback<RevealView>((view, alignment = 'nearest') => {
    frameRef.current?.measureInWindow((_frameX, frameTop, _frameWidth, frameHeight) =>
      contentRef.current?.measureInWindow((_contentX, contentTop) =>
        view?.measureInWindow((_x, top, _width, height) => {
          const currentOffset = frameTop - contentTop;
          const startOffset = top - contentTop - SPACING.lg;
          const endOffset = top - contentTop + height + SPACING.xxl - frameHeight;
          const nearestOffset = Math.min(startOffset, Math.max(currentOffset, endOffset));
          const y = Math.max(0, alignment === 'start' ? startOffset : nearestOffset);
          if (y !== currentOffset) scrollRef.current?.scrollTo({ y, animated: false });
        }),
      ),
    );
  }, []);
  return (
    <View
      ref={frameRef}
      collapsable={false}
      style={[isCompact ? styles.compactFrame : styles.frame, frameStyle]}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, isCompact && styles.compactContent, contentStyle]}
        >
          <RevealContext value={revealView}>{children}</RevealContext>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  compactFrame: { flexShrink: 1 },
  container: { flexGrow: 1, alignItems: 'center' },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.xl,
    padding: SPACING.lg,
    // Lets the last item scroll clear of a toast.
    paddingBottom: 80,
  },
  compactContent: { gap: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
