import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sortByKey } from '@/core/lists';
import { formatLabel, t } from '@/core/message';
import { foldText } from '@/core/searchText';
import { translateLibraryText } from '@/domain/fieldCodes/defaultLibrary';
import { listSpellings } from '@/domain/fieldCodes/grammar';
import { type CodeLibrary, type FieldCode } from '@/model/codeLibrary';
import { MAX_POINT_CODE_LENGTH } from '@/model/point';
import { getNameSortKey } from '@/model/pointNames';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/ui/theme';

import { SURFACE_ROLE_LABELS } from './codeLabels';
import { CodeSwatch } from './CodeSwatch';

interface CodeListProps {
  library: CodeLibrary;
  /** Rows above the codes, for the text that has been typed. */
  renderHeader?: (searchText: string) => ReactElement | null;
  onSelect: (fieldCode: FieldCode) => void;
}

/** Codes that start with `searchText` come first. */
function searchCodes({ codes }: CodeLibrary, searchText: string): FieldCode[] {
  const key = searchText.toUpperCase();
  const matches = codes.filter((fieldCode) =>
    [
      ...listSpellings(fieldCode),
      translateLibraryText(fieldCode.description),
      fieldCode.layer,
    ].some((text) => foldText(text).includes(foldText(searchText))),
  );
  return sortByKey(matches, ({ code }) => `${code.startsWith(key) ? 0 : 1}${getNameSortKey(code)}`);
}

/** A searchable list of a library. It needs a parent of bounded height. */
export function CodeList({ library, renderHeader, onSelect }: CodeListProps): ReactElement {
  const [text, setText] = useState('');
  const searchText = text.trim();
  const codes = useMemo(() => searchCodes(library, searchText), [library, searchText]);
  return (
    <>
      <View style={styles.search}>
        <TextField
          label={t('Search codes')}
          placeholder={t('Code, description or layer')}
          isLabelHidden
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_POINT_CODE_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <List
        items={codes}
        getKey={({ code }) => code}
        header={renderHeader?.(searchText)}
        empty={
          <Text color="mutedText" style={styles.empty}>
            {t('No code in the library matches.')}
          </Text>
        }
        renderItem={(fieldCode) => (
          <ListRow
            title={[fieldCode.code, translateLibraryText(fieldCode.description)]
              .filter(Boolean)
              .join(' · ')}
            detail={[
              fieldCode.layer,
              formatLabel(SURFACE_ROLE_LABELS[fieldCode.surfaceRole]),
              fieldCode.aliases.join(' '),
            ]
              .filter(Boolean)
              .join(' · ')}
            leading={<CodeSwatch style={fieldCode} />}
            onPress={() => onSelect(fieldCode)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN_STYLE, paddingVertical: SPACING.sm },
  empty: { paddingVertical: SPACING.lg },
});
