import { type ReactElement, useMemo, useState } from 'react';

import { t } from '@/core/message';
import type { SurveyPoint } from '@/model/point';
import { countLeadingCodes, type PointQuery } from '@/model/pointQuery';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

interface PointQuerySheetProps {
  title: string;
  points: readonly SurveyPoint[];
  initialQuery: PointQuery | undefined;
  onPick: (query: PointQuery) => void;
  onClose: () => void;
}

/** Chooses points by their codes. */
export function PointQuerySheet({
  title,
  points,
  initialQuery,
  onPick,
  onClose,
}: PointQuerySheetProps): ReactElement {
  const [codes, setCodes] = useState(initialQuery?.codes ?? []);
  const codeCounts = useMemo(() => countLeadingCodes(points, initialQuery), [points, initialQuery]);
  const confirmButton = (
    <Button
      label={t('{count, plural, =0 {Use all points} one {Use # code} other {Use # codes}}', {
        count: codes.length,
      })}
      variant="primary"
      isExpanded
      onPress={() => {
        onClose();
        onPick({ codes });
      }}
    />
  );
  return (
    <Sheet title={title} isFullBleed actions={confirmButton} onClose={onClose}>
      <List
        items={codeCounts}
        getKey={([code]) => code}
        header={
          <Text color="mutedText">
            {t('New points with these codes join by themselves, and deleted ones leave.')}
          </Text>
        }
        renderItem={([code, count]) => (
          <OptionRow
            title={code}
            detail={t('{count, plural, one {# point} other {# points}}', { count })}
            isChecked={codes.includes(code)}
            onPress={() =>
              setCodes(
                codes.includes(code)
                  ? codes.filter((otherCode) => otherCode !== code)
                  : [...codes, code],
              )
            }
          />
        )}
        empty={<Text color="mutedText">{t('No point has a code yet.')}</Text>}
      />
    </Sheet>
  );
}
