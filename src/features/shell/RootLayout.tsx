import { StatusBar } from 'expo-status-bar';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { DataProvider, type PendingDataState, useSettings } from '@/features/data';
import { useServices } from '@/services/services';
import { EmptyState } from '@/ui/EmptyState';
import { KeypadEnabledContext } from '@/ui/keypad/keypadStore';
import { Column } from '@/ui/layout';
import { Spinner } from '@/ui/Spinner';
import { ThemeContext, useSystemTheme } from '@/ui/theme';
import { useAppFonts } from '@/ui/useAppFonts';

import { LanguageProvider } from './LanguageProvider';
import { OpenFailureScreen } from './OpenFailureScreen';
import { ScreenStack } from './ScreenStack';
import { useStorageMaintenance } from './useStorageMaintenance';

function OtherTabNotice(): ReactElement {
  return (
    <EmptyState
      icon={AppWindow}
      title={t('Open in another tab')}
      message={t(
        "Two tabs would overwrite each other's work. Close the other tab and this one carries on.",
      )}
    />
  );
}

function renderDataFallback(state: PendingDataState): ReactElement {
  if (state.status === 'opening') return <Spinner />;
  return (
    <LanguageProvider>
      {state.status === 'waiting' ? (
        <OtherTabNotice />
      ) : (
        <OpenFailureScreen reason={state.reason} onRetry={state.retry} />
      )}
    </LanguageProvider>
  );
}

function AppStack(): ReactElement {
  const { isTouchDevice } = useServices();
  const { usesSystemKeyboard, languageCode } = useSettings();
  useStorageMaintenance();
  return (
    <KeypadEnabledContext value={isTouchDevice && !usesSystemKeyboard}>
      <LanguageProvider chosenCode={languageCode}>
        <ScreenStack />
      </LanguageProvider>
    </KeypadEnabledContext>
  );
}

export function RootLayout(): ReactElement {
  const theme = useSystemTheme();
  const areFontsReady = useAppFonts();
  return (
    <ThemeContext value={theme}>
      <Column isExpanded style={{ backgroundColor: theme.colors.background }}>
        <StatusBar style="auto" />
        <DataProvider renderFallback={renderDataFallback}>
          {areFontsReady ? <AppStack /> : <Spinner />}
        </DataProvider>
      </Column>
    </ThemeContext>
  );
}
