import { createContext, type ReactElement, type ReactNode, use, useCallback, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './theme';

type RevealView = (view: View | null, alignment?: 'nearest' | 'start') => void;

const RevealContext = createContext<RevealView>(() => undefined);

/** Returns a function that scrolls a descendant of the enclosing `ScrollArea` into view. */
export function useRevealView(): RevealView {
  return use(RevealContext);
}

function measureView(view: View): Promise<{ top: number; height: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );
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
  const revealView = useCallback<RevealView>(async (view, alignment = 'nearest') => {
    if (!frameRef.current || !contentRef.current || !view) return;
    const [frame, content, target] = await Promise.all(
      [frameRef.current, contentRef.current, view].map(measureView),
    );
    const currentOffset = frame.top - content.top;
    const startOffset = target.top - content.top - SPACING.lg;
    const endOffset = target.top - content.top + target.height + SPACING.xxl - frame.height;
    const nearestOffset = Math.min(startOffset, Math.max(currentOffset, endOffset));
    const y = Math.max(0, alignment === 'start' ? startOffset : nearestOffset);
    if (y !== currentOffset) scrollRef.current?.scrollTo({ y, animated: false });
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
