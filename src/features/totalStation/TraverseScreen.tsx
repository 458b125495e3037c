import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { type ReactElement, useState } from 'react';

import {
  type BlunderSuggestion,
  type FieldTraverse,
  listFieldTraverses,
  planTraverseAdjustment,
  planTraverseRemoval,
} from '@/application/fieldBook/fieldTraverses';
import { planPointingCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import { ANGLE_TRAVERSE_FIELDS } from '@/calculators/traverses/angleTraverse/angleTraverseFields';
import { formatLabel, type Label, msg, t } from '@/core/message';
import { createSuccess } from '@/core/outcome';
import { adjustRoute } from '@/domain/fieldBook/adjustRoute';
import type { SameMark } from '@/domain/fieldBook/findTraverseRoutes';
import type { AdjustmentRule } from '@/domain/traverse/traverse';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useDerivedQuery, useRecords } from '@/features/data';
import { useReportExport } from '@/features/pdf/useReportExport';
import { ReportAnswer } from '@/features/report/ReportAnswer';
import { ReportDetails } from '@/features/report/ReportDetails';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { CurrentValuesGate } from '@/features/updates/CurrentValuesGate';
import { useStaleness } from '@/features/updates/useStaleness';
import type { PointList } from '@/model/pointList';
import type { Report } from '@/model/report';
import { formatRichText } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { MenuButton } from '@/ui/MenuSheet';
import { Badge, Notice } from '@/ui/Notice';
import { showErrorToast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/Screen';

import { PointChoice } from './PointChoice';
import { useFieldBook } from './useFieldBook';
import { useFieldBookWriter } from './useFieldBookWriter';

const RULE_OPTIONS = ANGLE_TRAVERSE_FIELDS.rule.options;

function describeRoute({ stationNames }: FieldTraverse): string {
  return t('{from} to {to}, {count, plural, one {# leg} other {# legs}}', {
    from: stationNames[0],
    to: stationNames[stationNames.length - 1],
    count: stationNames.length - 1,
  });
}

function BlunderNotice({
  suggestion: { title, detail, setupId, correction },
}: {
  suggestion: BlunderSuggestion;
}): ReactElement {
  const projectId = useCurrentProject().id;
  const format = useDisplayFormat();
  const { error, writeCommand } = useFieldBookWriter();
  return (
    <Notice
      status="warning"
      title={formatRichText(title, format)}
      message={error ?? formatRichText(detail, format)}
    >
      {correction && (
        <Button
          label={t('Correct the reading')}
          onPress={() =>
            writeCommand((reader) => planPointingCorrection(reader, projectId, correction), {
              undoMessage: t('Reading corrected'),
            })
          }
        />
      )}
      {setupId && (
        <Button
          label={t('Open setup')}
          onPress={() => router.navigate(getProjectRoute(projectId, `setup/${setupId}`))}
        />
      )}
    </Notice>
  );
}

function TraverseMenu({ title, report }: { title: Label; report: Report }): ReactElement {
  const exportReport = useReportExport('traverse', title);
  const items = [
    { label: t('Export PDF'), icon: FileText, onPress: () => exportReport('pdf', () => report) },
    { label: t('Export CSV'), icon: Share, onPress: () => exportReport('csv', () => report) },
  ];
  return <MenuButton label={t('Traverse menu')} title={formatLabel(title)} items={items} />;
}

function AdjustmentButton({
  fieldTraverse: { traverse, isApplied, outcome },
}: {
  fieldTraverse: FieldTraverse;
}): ReactElement {
  const { writeCommand } = useFieldBookWriter();
  if (isApplied) {
    const removeAdjustment = (): Promise<boolean> =>
      writeCommand(
        async (reader, projectId) =>
          createSuccess(await planTraverseRemoval(reader, projectId, traverse.id)),
        {
          title: t('Remove the adjustment?'),
          confirmLabel: t('Move points back'),
          undoMessage: t('Adjustment removed'),
        },
      );
    return <Button label={t('Remove adjustment')} isExpanded onPress={removeAdjustment} />;
  }
  const hasFailed = !outcome.ok || outcome.value.report.checks.some(({ isPassed }) => !isPassed);
  const adjustTraverse = (): Promise<boolean> =>
    writeCommand((reader, projectId) => planTraverseAdjustment(reader, projectId, traverse), {
      title: hasFailed ? t('Adjust a traverse that fails its checks?') : t('Adjust the traverse?'),
      confirmLabel: t('Move points'),
      undoMessage: t('Traverse adjusted'),
    });
  return (
    <Button
      label={hasFailed ? t('Adjust anyway') : t('Adjust')}
      variant={hasFailed ? 'secondary' : 'primary'}
      isExpanded
      disabledReason={
        traverse.route.closingId && outcome.ok
          ? null
          : t('The traverse does not close on a known point')
      }
      onPress={adjustTraverse}
    />
  );
}

function TraverseView({ points }: { points: PointList }): ReactElement {
  const project = useCurrentProject();
  const format = useDisplayFormat();
  const [options, setOptions] = useState<{ sameMark: SameMark | null; rule: AdjustmentRule }>({
    sameMark: null,
    rule: 'bowditch',
  });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const query = useDerivedQuery(project.id, JSON.stringify(['traverses', options]), (store) =>
    listFieldTraverses(store, project.id, options),
  );
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const index = selectedIndex < query.data.length ? selectedIndex : 0;
  const fieldTraverse = query.data.at(index);
  if (!fieldTraverse) {
    return (
      <Screen title={t('Traverse')} subtitle={project.name}>
        <EmptyState
          icon={Waypoints}
          title={t('No traverse yet')}
          message={t(
            'Book a foresight, tap Next setup, and repeat until a foresight lands on a known point.',
          )}
        />
      </Screen>
    );
  }
  const { traverse, isApplied, stationNames, outcome } = fieldTraverse;
  const { stationIds, closingId } = traverse.route;
  const [lastId, lastName] = [
    stationIds[stationIds.length - 1],
    stationNames[stationNames.length - 1],
  ];
  const closingName = points.findById(closingId ?? '')?.name;
  const subtitle = describeRoute(fieldTraverse);
  return (
    <Screen
      title={t('Traverse')}
      subtitle={subtitle}
      headerActions={
        outcome.ok && (
          <TraverseMenu
            title={msg('Traverse {route}', { route: subtitle })}
            report={outcome.value.report}
          />
        )
      }
      actions={<AdjustmentButton fieldTraverse={fieldTraverse} />}
    >
      {query.data.length > 1 && (
        <Choice
          label={t('Traverses in the field book')}
          options={query.data.map((item, value) => ({ value, label: describeRoute(item) }))}
          value={index}
          onChange={setSelectedIndex}
        />
      )}
      <Column role="region" aria-label={t('Result')} gap="xl">
        <Column>
          {outcome.ok && isApplied && (
            <Badge status="success" label={t('Adjusted: stations and side shots follow it')} />
          )}
          {outcome.ok ? (
            <ReportAnswer report={outcome.value.report} format={format} isStale={false}>
              {outcome.value.suggestions.map((suggestion, key) => (
                <BlunderNotice key={key} suggestion={suggestion} />
              ))}
            </ReportAnswer>
          ) : (
            <Notice status="danger" message={formatRichText(outcome.errors[0].message, format)} />
          )}
          {!isApplied && closingId !== lastId && (
            <PointChoice
              label={t('{name} is the same mark as', { name: lastName })}
              name={closingName}
              onPick={({ id }) =>
                stationIds.indexOf(id) > 0
                  ? showErrorToast(t('Choose the start, or a known point outside the traverse'))
                  : setOptions({ ...options, sameMark: { pointId: lastId, knownId: id } })
              }
            />
          )}
          {!isApplied && closingId && (
            <Choice
              label={t('Adjustment')}
              options={RULE_OPTIONS}
              value={options.rule}
              onChange={(rule) => setOptions({ ...options, rule })}
            />
          )}
        </Column>
        {outcome.ok && <ReportDetails report={outcome.value.report} format={format} />}
      </Column>
    </Screen>
  );
}

export function TraverseScreen(): ReactElement {
  const query = useFieldBook();
  const { pendingIds } = useStaleness();
  const traverses = useRecords(useCurrentProject().id, 'traverses').data ?? [];
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const { book, points } = query.data;
  // An adjustment that cannot be computed stays stale, and this screen is where it is removed.
  const isBroken = traverses.some(
    (traverse) =>
      !adjustRoute(traverse, book).ok ||
      traverse.control.some(({ pointId }) => !points.findById(pointId)),
  );
  const ids = [...traverses, ...book.map(({ setup }) => setup)].map(({ id }) => id);
  return (
    <CurrentValuesGate
      valueIds={{ calculationIds: isBroken ? [] : ids.filter((id) => pendingIds.has(id)) }}
      screenTitle={t('Traverse')}
      noticeTitle={t('This traverse is out of date')}
    >
      <TraverseView points={points} />
    </CurrentValuesGate>
  );
}
