import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';

import { useLiveFixSelector } from '../useLiveFix';
import { listSolutionDetails } from './describeSolution';

/** The satellites, PDOP and correction age of a connected receiver. Renders nothing without one. */
export function SolutionStatus(): ReactElement | null {
  const text = useLiveFixSelector(({ status, fix }) =>
    status === 'current' && fix?.receiver
      ? listSolutionDetails(fix.receiver.solution).join(' · ')
      : '',
  );
  return text ? (
    <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {text}
    </Text>
  ) : null;
}
