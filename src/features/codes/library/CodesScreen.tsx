import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/message';
import type { UnknownCode } from '@/domain/fieldCodes/drawingQueries';
import { createFieldCode } from '@/domain/fieldCodes/editLibrary';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import type { FieldCode } from '@/model/codeLibrary';
import { Button } from '@/ui/Button';
import { runAfterDismissal } from '@/ui/dialogQueue';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { CodeList } from '../CodeList';
import { useCodedDrawing, useCodeLibrary } from '../useCodedDrawing';
import { CodeProblems } from './CodeProblems';
import { CodeSheet } from './CodeSheet';
import { LibraryMenu } from './LibraryMenu';
import { MapCodeSheet } from './MapCodeSheet';

export function CodesScreen(): ReactElement {
  const project = useCurrentProject();
  const library = useCodeLibrary();
  const drawing = useCodedDrawing();
  const [editedCode, setEditedCode] = useState<FieldCode | null>(null);
  const [unknownCode, setUnknownCode] = useState<UnknownCode | null>(null);

  const createFromUnknown = ({ code }: UnknownCode): void => {
    setUnknownCode(null);
    runAfterDismissal(() => setEditedCode(createFieldCode(code)));
  };
  const header = (
    <Column gap="xl" style={styles.header}>
      {drawing && <CodeProblems drawing={drawing} onMap={setUnknownCode} />}
      <Text variant="heading" role="heading" aria-level={2}>
        {t('Library')}
      </Text>
    </Column>
  );
  return (
    <Screen
      title={t('Codes')}
      subtitle={project.name}
      headerActions={library && <LibraryMenu library={library} />}
      actions={
        <Button
          label={t('New code')}
          variant="primary"
          isExpanded
          onPress={() => setEditedCode(createFieldCode(''))}
        />
      }
      isFullBleed
    >
      {library ? (
        <CodeList
          library={library}
          renderHeader={(searchText) => (searchText ? null : header)}
          onSelect={setEditedCode}
        />
      ) : (
        <Spinner />
      )}
      {library && editedCode && (
        <CodeSheet library={library} fieldCode={editedCode} onClose={() => setEditedCode(null)} />
      )}
      {library && unknownCode && (
        <MapCodeSheet
          library={library}
          unknownCode={unknownCode}
          onCreate={() => createFromUnknown(unknownCode)}
          onClose={() => setUnknownCode(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.sm } });
