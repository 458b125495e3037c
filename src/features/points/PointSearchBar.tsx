import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SurveyPoint } from '@/model/point';
import { countCodes, type PointOrder } from '@/model/pointSearch';
import { formatCount } from '@/quantities/formatText';
import { Button, IconButton } from '@/ui/Button';
import { Choice, type ChoiceOption } from '@/ui/Choice';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/List';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/ui/theme';

import type { PointSearch, SearchCriteria } from './usePointSearch';

const ORDER_OPTIONS: ChoiceOption<PointOrder>[] = [
  { value: 'name', label: 'Name' },
  { value: 'code', label: 'Code' },
  { value: 'newest', label: 'Newest' },
  { value: 'oldest', label: 'Oldest' },
  { value: 'elevation', label: 'Level' },
];

function FilterSheet({
  search,
  onClose,
}: {
  search: PointSearch<SurveyPoint>;
  onClose: () => void;
}): ReactElement {
  const { points, criteria, changeCriteria } = search;
  const codes = useMemo(() => countCodes(points), [points]);
  const applyChange = (change: Partial<SearchCriteria>): void => {
    changeCriteria(change);
    onClose();
  };
  return (
    <Sheet title="Sort and filter" isFullBleed onClose={onClose}>
      <List
        header={
          <Column gap="lg">
            <Choice
              label="Sort by"
              options={ORDER_OPTIONS}
              value={criteria.order}
              onChange={(order) => applyChange({ order })}
            />
            <Text variant="label">
              {codes.length > 0 ? 'Show one code' : 'No point has a code to filter by.'}
            </Text>
          </Column>
        }
        items={codes}
        getKey={([code]) => code}
        renderItem={([code, count]) => (
          <OptionRow
            title={code}
            detail={formatCount(count, 'point')}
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
        <TextField
          label="Search points"
          placeholder="Name or code"
          isLabelHidden
          isExpanded
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={criteria.searchText}
          onChangeText={(searchText) => changeCriteria({ searchText })}
        />
        <IconButton
          label="Sort and filter"
          icon={ListFilter}
          onPress={() => setIsFiltering(true)}
        />
        {children}
      </Row>
      {criteria.code !== null && (
        <Button
          label={`Code ${criteria.code}`}
          accessibilityLabel={`Clear the filter Code ${criteria.code}`}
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
