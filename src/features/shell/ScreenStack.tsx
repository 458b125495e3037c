import { router, Stack } from 'expo-router';
import { type ReactElement, use } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { t } from '@/core/message';
import { Button } from '@/ui/Button';
import { useTheme } from '@/ui/theme';

import { LanguageCodeContext } from './LanguageProvider';
import { MessageScreen } from './MessageScreen';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <MessageScreen
      title={t('This screen stopped working')}
      message={t('Your saved work is safe, and the rest of the app still works.')}
    >
      <Button label={t('Try again')} onPress={() => resetErrorBoundary()} />
      <Button label={t('Back up projects')} onPress={() => router.push('/backup')} />
    </MessageScreen>
  );
}

/** `t` is not a hook, so a change of language remounts each screen. The history is kept. */
function ScreenBoundary({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary key={use(LanguageCodeContext)} FallbackComponent={CrashScreen}>
      {children}
    </ErrorBoundary>
  );
}

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

/** A stack in which each screen draws its own header and has its own error boundary. */
export function ScreenStack(): ReactElement {
  const contentStyle = { backgroundColor: useTheme().colors.background };
  // From iOS 26 a drag anywhere goes back by default, also one that pans a map. The edge still does.
  const screenOptions = { headerShown: false, fullScreenGestureEnabled: false, contentStyle };
  return <Stack screenOptions={screenOptions} screenLayout={renderScreenLayout} />;
}
