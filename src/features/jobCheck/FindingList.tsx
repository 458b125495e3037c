import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type JobCheck, type ListedFinding } from '@/application/jobCheck/checkJob';
import type { Severity } from '@/application/jobCheck/finding';
import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatRichText } from '@/quantities/formatQuantity';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Readout } from '@/ui/Readout';
import { Text } from '@/ui/Text';
import { createStyleHook, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { SeverityBadge } from './SeverityBadge';

interface FindingListProps {
  check: JobCheck;
  selectedKey?: string;
  onSelect: (finding: ListedFinding) => void;
}

function CheckSummary({ openFindings }: JobCheck): ReactElement {
  if (openFindings.length === 0)
    return (
      <Notice
        status="success"
        title={t('Nothing left to resolve')}
        message={t('The project report prints what you accepted.')}
      />
    );
  const formatCount = (severity: Severity): string =>
    String(openFindings.filter((finding) => finding.severity === severity).length);
  return (
    <Readout
      values={[
        { label: t('To resolve before you leave'), value: String(openFindings.length) },
        { label: t('Likely mistakes'), value: formatCount('mistake') },
        { label: t('Not proved'), value: formatCount('unproved') },
      ]}
    />
  );
}

/** The open findings, worst first, and then the accepted ones. */
export function FindingList({ check, selectedKey, onSelect }: FindingListProps): ReactElement {
  const styles = useStyles();
  const format = useDisplayFormat();
  const findings = check.openFindings.concat(check.acceptedFindings);
  const reasons = new Map(
    check.acceptedFindings.map(({ key, acceptance }) => [key, acceptance.reason]),
  );
  const renderFinding = (finding: ListedFinding): ReactElement => (
    <Touchable role="button" onPress={() => onSelect(finding)} style={styles.row}>
      <Column gap="xs" isExpanded>
        <Text variant="strong" color={finding.key === selectedKey ? 'accent' : 'text'}>
          {formatRichText(finding.title, format)}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {reasons.get(finding.key) ?? formatRichText(finding.details[0], format)}
        </Text>
        <SeverityBadge severity={reasons.has(finding.key) ? 'accepted' : finding.severity} />
      </Column>
      <Icon source={ChevronRight} color={finding.key === selectedKey ? 'accent' : 'mutedText'} />
    </Touchable>
  );
  return (
    <List
      items={findings}
      getKey={({ key }) => key}
      renderItem={renderFinding}
      header={
        findings.length > 0 ? (
          <View style={styles.summary}>
            <CheckSummary {...check} />
          </View>
        ) : null
      }
      empty={
        <EmptyState
          icon={CircleCheck}
          title={t('Nothing found')}
          message={t(
            'No problem shows in the setups, closures, control, levels, fixes, codes or pegs.',
          )}
        />
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  summary: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
