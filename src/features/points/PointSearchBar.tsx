import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { msg, t } from '@/core/message';
import type { SurveyPoint } from '@/model/point';
import { countLeadingCodes } from '@/model/pointQuery';
import type { PointOrder } from '@/model/pointSearch';
import { Button, IconButton } from '@/ui/Button';
import { Choice, type ChoiceOption } from '@/ui/Choice';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/List';
import { OptionRow } from '@/ui/OptionRow';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/ui/theme';

import type { PointSearch, SearchCriteria } from './usePointSearch';

const ORDER_OPTIONS: ChoiceOption<PointOrder>[] = [
  { value: 'name', label: msg('Name') },
  { value: 'code', label: msg('Code') },
  { value: 'newest', label: msg('Newest') },
  { value: 'oldest', label: msg('Oldest') },
  { value: 'elevation', label: msg('Level') },
];

function FilterSheet({
  search,
  onClose,
}: {
  search: PointSearch<SurveyPoint>;
  onClose: () => void;
}): ReactElement {
  const { points, criteria, changeCriteria } = search;
  const codes = useMemo(() => countLeadingCodes(points), [points]);
  const applyChange = (change: Partial<SearchCriteria>): void => {
    changeCriteria(change);
    onClose();
  };
  return (
    <Sheet title={t('Sort and filter')} isFullBleed onClose={onClose}>
      <List
        header={
          <Column gap="lg">
            <Choice
              label={t('Sort by')}
              options={ORDER_OPTIONS}
              value={criteria.order}
              onChange={(order) => applyChange({ order })}
            />
            <Text variant="label">
              {codes.length > 0 ? t('Show one code') : t('No point has a code to filter by.')}
            </Text>
          </Column>
        }
        items={codes}
        getKey={([code]) => code}
        renderItem={([code, count]) => (
          <OptionRow
            title={code}
            detail={t('{count, plural, one {# point} other {# points}}', { count })}
            isChecked={code === criteria.code}
            onPress={() => applyChange({ code: code === criteria.code ? null : code })}
          />
        )}
      />
    </Sheet>
  );
}

/** Search, sort and code filter for a point list. `children` follow on the same line. */
export function PointSearchBar({
  search,
  children,
}: {
  search: PointSearch<SurveyPoint>;
  children?: ReactNode;
}): ReactElement {
  const { criteria, changeCriteria } = search;
  const [isFiltering, setIsFiltering] = useState(false);
  return (
    <Column gap="sm" style={styles.bar}>
      <Row gap="xs">
        <SearchField
          label={t('Search points')}
          placeholder={t('Name or code')}
          isExpanded
          value={criteria.searchText}
          onChangeText={(searchText) => changeCriteria({ searchText })}
        />
        <IconButton
          label={t('Sort and filter')}
          icon={ListFilter}
          onPress={() => setIsFiltering(true)}
        />
        {children}
      </Row>
      {criteria.code !== null && (
        <Button
          label={t('Code {code}', { code: criteria.code })}
          accessibilityLabel={t('Clear the filter Code {code}', { code: criteria.code })}
          icon={X}
          onPress={() => changeCriteria({ code: null })}
        />
      )}
      {isFiltering && <FilterSheet search={search} onClose={() => setIsFiltering(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN_STYLE,
    paddingVertical: SPACING.xs,
  },
});
