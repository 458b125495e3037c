import { type Href, router, useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { t } from '@/core/message';

import { IconButton } from './Button';
import { Bar, Frame } from './Frame';
import { Column } from './layout';
import { OverlayHost } from './overlay/OverlayHost';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, SPACING } from './theme';

/** Where Back leads when the screen was opened by its address and has no history. */
export const ParentRouteContext = createContext<Href>('/');

export function useGoBack(): () => void {
  const parentRoute = use(ParentRouteContext);
  return () => (router.canGoBack() ? router.back() : router.replace(parentRoute));
}

interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** The start screen has a larger title and no Back button. */
  isRoot?: boolean;
  /** Up to three icon buttons. */
  headerActions?: ReactNode;
  /** The bottom bar's buttons, with the main action last. */
  actions?: ReactNode;
  /** Gives the children the whole body, with no scrolling or margin: for lists, maps and panes. */
  isFullBleed?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  isRoot,
  headerActions,
  actions,
  isFullBleed,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Frame actions={actions}>
          <Bar style={[styles.header, isRoot && styles.rootHeader]}>
            {!isRoot && <IconButton label={t('Back')} icon={ArrowLeft} onPress={goBack} />}
            <Column gap="none" isExpanded>
              <Text
                variant={isRoot ? 'title' : 'heading'}
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            {headerActions}
          </Bar>
          <Column gap="none" isExpanded>
            {isFullBleed ? children : <ScrollArea>{children}</ScrollArea>}
            {isFocused && <OverlayHost />}
          </Column>
        </Frame>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 60,
    padding: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  rootHeader: { minHeight: 72, paddingLeft: SPACING.lg },
}));
