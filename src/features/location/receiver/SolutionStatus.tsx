import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { Text } from '@/ui/Text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';

import { useLiveFixSelector } from '../useLiveFix';
import { listSolutionDetails } from './describeSolution';

/** The satellites, PDOP and correction age of a connected receiver. Renders nothing without one. */
export function SolutionStatus(): ReactElement | null {
  const text = useLiveFixSelector(({ status, fix }) => {
    if (status !== 'current' || !fix?.receiver) return '';
    const details = listSolutionDetails(fix.receiver.solution);
    if (fix.horizontalAccuracy === null)
      details.push(t("For an accuracy, turn on the receiver's GST message."));
    return details.join(' · ');
  });
  return text ? (
    <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {text}
    </Text>
  ) : null;
}
