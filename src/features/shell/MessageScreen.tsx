import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

import { t } from '@/core/message';
import { describeReadError } from '@/features/data';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';

import { CorruptDatabaseNotice } from './CorruptDatabaseNotice';

interface MessageScreenProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Shown in place of a screen that cannot be. */
export function MessageScreen({ title, message, children }: MessageScreenProps): ReactElement {
  const homeButton = (
    <Button
      label={t('Go to projects')}
      variant="primary"
      isExpanded
      onPress={() => router.dismissTo('/')}
    />
  );
  return (
    <Screen title={t('Field Survey')} actions={homeButton}>
      <EmptyState icon={CircleAlert} title={title} message={message}>
        {children}
      </EmptyState>
      <CorruptDatabaseNotice />
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      title={t('Not found')}
      message={t('This has been deleted, or is stored on another device.')}
    />
  );
}

/** The screen for a query that has no record yet: loading, failed or not found. */
export function QueryFallbackScreen({ query }: { query: UseQueryResult }): ReactElement {
  if (query.isPending) return <Spinner />;
  if (!query.isError) return <NotFoundScreen />;
  return <MessageScreen title={t('Cannot open this')} message={describeReadError(query.error)} />;
}
