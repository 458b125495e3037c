import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { loadCatalogue } from '@/domain/geodesy/catalogue/catalogue';
import { searchCatalogue } from '@/domain/geodesy/catalogue/searchCatalogue';
import { useCoarsePosition } from '@/features/location/useCoarsePosition';
import type { ProjectedSystem } from '@/model/georeference';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';

const SEARCH_STYLE = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.md,
  paddingBottom: SPACING.xs,
};

export function CatalogueSearch({
  onPick,
}: {
  onPick: (system: ProjectedSystem) => void;
}): ReactElement {
  const { data: catalogue } = useQuery({
    queryKey: ['epsgCatalogue'],
    queryFn: loadCatalogue,
    throwOnError: true,
  });
  const position = useCoarsePosition();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const matches = useMemo(
    () => (catalogue ? searchCatalogue(catalogue, query, position) : []),
    [catalogue, query, position],
  );
  if (!catalogue) return <Spinner />;
  return (
    <>
      <Column style={SEARCH_STYLE}>
        <TextField
          label={t('Name, EPSG code or country')}
          hint={t(
            '{count, plural, one {# system} other {# systems}} · EPSG Dataset {epsg} © IOGP',
            { count: matches.length, epsg: catalogue.versions.epsg },
          )}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <List
        key={query}
        items={matches}
        getKey={({ entry }) => String(entry.epsgCode)}
        header={
          matches[0]?.coversPosition ? (
            <Text variant="label">
              {t('Neighbouring zones overlap. Use the one that the job names.')}
            </Text>
          ) : null
        }
        renderItem={({ entry, coversPosition }) => (
          <ListRow
            title={entry.name}
            detail={t('EPSG:{epsgCode} · {unitName} · {name}', {
              epsgCode: entry.epsgCode,
              unitName: entry.unitName,
              name: entry.area.name,
            })}
            onPress={() => onPick(requireValue(catalogue.createSystem(entry.epsgCode), 'system'))}
          >
            {coversPosition && (
              <Text variant="strongLabel" color="accent">
                {t('Covers this area')}
              </Text>
            )}
          </ListRow>
        )}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('No system found')}
            message={t(
              "Try fewer words or the EPSG code, or paste the text of the job's .prj file.",
            )}
          />
        }
      />
    </>
  );
}
