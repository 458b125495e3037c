import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ListedFinding } from '@/application/jobCheck/checkJob';
import type { Remedy } from '@/application/jobCheck/finding';
import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatRichText } from '@/quantities/formatQuantity';
import { formatDateTime } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ScrollArea } from '@/ui/ScrollArea';
import { Text } from '@/ui/Text';
import { createStyleHook } from '@/ui/theme';

import { FindingMap } from './FindingMap';
import { SeverityBadge } from './SeverityBadge';

interface FindingDetailProps {
  finding: ListedFinding;
  isAccepted: boolean;
  onRemedy: (remedy: Remedy) => void;
}

/** Where a finding is, what shows it and what to do. The first remedy is in the screen's bottom bar. */
export function FindingDetail({ finding, isAccepted, onRemedy }: FindingDetailProps): ReactElement {
  const styles = useStyles();
  const format = useDisplayFormat();
  const { title, details, advice, remedies, acceptance, marks, lines = [] } = finding;
  return (
    <Column gap="none" isExpanded>
      {marks.length + lines.length > 0 && (
        <View style={styles.map}>
          <FindingMap key={finding.key} finding={finding} />
        </View>
      )}
      <ScrollArea>
        <Column gap="sm">
          <SeverityBadge severity={isAccepted ? 'accepted' : finding.severity} />
          <Text variant="heading" role="heading" aria-level={2}>
            {formatRichText(title, format)}
          </Text>
          {acceptance && (
            <Notice
              status={isAccepted ? 'info' : 'warning'}
              title={
                isAccepted
                  ? t('Accepted {dateTime}', { dateTime: formatDateTime(acceptance.createdAt) })
                  : t('It has changed since it was accepted')
              }
              message={acceptance.reason}
            />
          )}
          {details.map((detail, index) => (
            <Text key={index}>{formatRichText(detail, format)}</Text>
          ))}
          <Text color="mutedText">{formatRichText(advice, format)}</Text>
          <Row isWrapping>
            {remedies.slice(1).map((remedy, index) => (
              <Button
                key={index}
                label={formatRichText(remedy.label, format)}
                variant={remedy.kind === 'delete' ? 'danger' : 'secondary'}
                onPress={() => onRemedy(remedy)}
              />
            ))}
          </Row>
        </Column>
      </ScrollArea>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  map: { flex: 0.9, borderBottomWidth: 1, borderColor: colors.rule },
}));
