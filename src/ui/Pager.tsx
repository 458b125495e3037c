import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';

import { t } from '@/core/message';

import { IconButton } from './Button';
import type { IconSource } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface PageState {
  rowCount: number;
  pageSize: number;
  pageIndex: number;
  onChange: (pageIndex: number) => void;
}

interface PagerProps extends PageState {
  /** Names the table for screen readers. */
  label: string;
}

/** Turns the pages of a long table. Renders nothing for a single page. */
export const Pager = memo(function Pager({
  label,
  rowCount,
  pageSize,
  pageIndex,
  onChange,
}: PagerProps): ReactElement | null {
  if (rowCount <= pageSize) return null;
  const lastIndex = Math.ceil(rowCount / pageSize) - 1;
  const renderButton = (name: string, icon: IconSource, targetIndex: number): ReactElement => (
    <IconButton
      label={name}
      icon={icon}
      variant="secondary"
      disabledReason={
        targetIndex === pageIndex
          ? pageIndex === 0
            ? t('This is the first page')
            : t('This is the last page')
          : null
      }
      onPress={() => onChange(targetIndex)}
    />
  );
  return (
    <Row gap="xs">
      {renderButton(t('First page of {label}', { label }), ChevronFirst, 0)}
      {renderButton(
        t('Previous page of {label}', { label }),
        ChevronLeft,
        Math.max(0, pageIndex - 1),
      )}
      <Column isExpanded>
        <Text variant="strongLabel" align="center">
          {t('{firstNumber}–{lastNumber} of {rowCount}', {
            firstNumber: pageIndex * pageSize + 1,
            lastNumber: Math.min(rowCount, (pageIndex + 1) * pageSize),
            rowCount,
          })}
        </Text>
      </Column>
      {renderButton(
        t('Next page of {label}', { label }),
        ChevronRight,
        Math.min(lastIndex, pageIndex + 1),
      )}
      {renderButton(t('Last page of {label}', { label }), ChevronLast, lastIndex)}
    </Row>
  );
});
