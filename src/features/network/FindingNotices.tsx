import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type NetworkFinding, type NetworkFix } from '@/application/network/diagnosis/finding';
import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { formatRichText } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Notice } from '@/ui/Notice';

export interface FindingActions {
  onExclude: (keys: string[], isExcluded: boolean) => void;
  onFix?: (fix: NetworkFix) => void;
}

function FindingNotice({
  finding,
  onExclude,
  onFix,
}: FindingActions & { finding: NetworkFinding }): ReactElement {
  const projectId = useCurrentProject().id;
  const format = useDisplayFormat();
  const { kind, title, detail, fix, observationKeys, setupId, calculationId, isAlternative } =
    finding;
  const openRoute = (path: ProjectPath): void => router.navigate(getProjectRoute(projectId, path));
  return (
    <Notice
      status={isAlternative ? 'info' : kind === 'undetermined' ? 'warning' : 'danger'}
      title={formatRichText(title, format)}
      message={formatRichText(detail, format)}
    >
      {fix && onFix && (
        <Button label={formatRichText(fix.label, format)} onPress={() => onFix(fix)} />
      )}
      {observationKeys.length > 0 && (
        <Button
          label={kind === 'control' ? t('Do not hold it') : t('Exclude')}
          onPress={() => onExclude(observationKeys, true)}
        />
      )}
      {setupId && <Button label={t('Open setup')} onPress={() => openRoute(`setup/${setupId}`)} />}
      {calculationId && (
        <Button
          label={t('Open level book')}
          onPress={() => openRoute(`calculation/${calculationId}`)}
        />
      )}
    </Notice>
  );
}

export function FindingNotices({
  findings,
  ...actions
}: FindingActions & { findings: readonly NetworkFinding[] }): ReactElement {
  const renderNotice = (finding: NetworkFinding): ReactElement => (
    <FindingNotice key={finding.key} finding={finding} {...actions} />
  );
  const [first, ...others] = findings
    .filter(({ isAlternative }) => !isAlternative)
    .map(renderNotice);
  const alternatives = findings.filter(({ isAlternative }) => isAlternative);
  return (
    <>
      {first}
      {alternatives.length > 0 && (
        <Disclosure
          title={t(
            '{count, plural, one {# other mistake would} other {# other mistakes would}} look the same',
            { count: alternatives.length },
          )}
        >
          {alternatives.map(renderNotice)}
        </Disclosure>
      )}
      {others}
    </>
  );
}
