import { type ReactElement, useMemo, useState } from 'react';

import {
  createErrorQuantity,
  describeNetworkObservation,
} from '@/application/network/describeObservation';
import { listControlRows } from '@/application/network/networkModel';
import { DATUM_LABELS, type NetworkResult } from '@/application/network/networkReport';
import { describeResidualStatus } from '@/application/network/networkTables';
import { sortByKey } from '@/core/lists';
import { formatLabel, t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatQuantity } from '@/quantities/formatQuantity';
import { Column } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { OptionRow } from '@/ui/OptionRow';
import { Pager } from '@/ui/Pager';
import { Text } from '@/ui/Text';
import { usePage } from '@/ui/usePage';

import type { FindingActions } from './FindingNotices';

const PAGE_SIZE = 20;

interface ExclusionListProps extends Pick<FindingActions, 'onExclude'> {
  result: NetworkResult;
  excludedKeys: readonly string[];
}

/** From the largest standardized residual when the list opened, so that no row moves under the finger. */
export function ObservationList({
  result: { model, outcome },
  excludedKeys,
  onExclude,
}: ExclusionListProps): ReactElement {
  const format = useDisplayFormat();
  const { network, sources } = model;
  const { residuals = [], residualLimit = Infinity } = outcome.ok ? outcome.value : {};
  const [order] = useState(() =>
    sortByKey([...sources.keys()], (index) =>
      network.observations[index].isExcluded ? -Infinity : -(residuals[index]?.standardized ?? 0),
    ),
  );
  const page = usePage(order, PAGE_SIZE);
  const renderRow = (index: number): ReactElement => {
    const [observation, residual, { key }] = [
      network.observations[index],
      residuals[index] ?? null,
      sources[index],
    ];
    const status = describeResidualStatus(observation, residual, residualLimit);
    const value =
      residual && formatQuantity(createErrorQuantity(observation.kind, residual.value), format);
    const detail =
      residual?.standardized != null
        ? t('Residual {value} · {standardized} σ · redundancy {redundancy}', {
            value: value ?? '',
            standardized: residual.standardized.toFixed(1),
            redundancy: (residual.redundancy ?? 0).toFixed(2),
          })
        : value && t('Residual {value}', { value });
    const isIncluded = !excludedKeys.includes(key);
    return (
      <OptionRow
        key={index}
        title={formatLabel(describeNetworkObservation(observation, network))}
        detail={detail}
        isChecked={isIncluded}
        onPress={() => onExclude([key], isIncluded)}
      >
        {status && (
          <Badge status={residual?.standardized ? 'danger' : 'info'} label={formatLabel(status)} />
        )}
      </OptionRow>
    );
  };
  return (
    <Column>
      <Text color="mutedText">
        {t('Tap an observation to leave it out, and again to bring it back.')}
      </Text>
      <Column gap="none">{page.items.map(renderRow)}</Column>
      <Pager label={t('observations')} {...page.pagerProps} />
    </Column>
  );
}

export function ControlList({
  result: { model },
  excludedKeys,
  onExclude,
}: ExclusionListProps): ReactElement {
  const rows = useMemo(() => listControlRows(model, excludedKeys), [model, excludedKeys]);
  const page = usePage(rows, PAGE_SIZE);
  return (
    <Column>
      <Text color="mutedText">
        {rows.length > 0
          ? t('Tap a point to let the adjustment move it, and again to hold it.')
          : t('No point is held. Type or import the coordinates of the control.')}
      </Text>
      <Column gap="none">
        {page.items.map(({ key, name, dimension, datum }) => (
          <OptionRow
            key={key}
            title={
              dimension === 'vertical'
                ? t('Level of {name}', { name })
                : t('Position of {name}', { name })
            }
            detail={datum ? formatLabel(DATUM_LABELS[datum]) : t('Not held')}
            isChecked={datum !== null}
            onPress={() => onExclude([key], datum !== null)}
          />
        ))}
      </Column>
      <Pager label={t('control points')} {...page.pagerProps} />
    </Column>
  );
}
