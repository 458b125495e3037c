import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { Choice } from '@/ui/Choice';

const MAX_LABEL_LENGTH = 14;

interface CodeChoiceProps {
  codes: string[];
  value: string | null;
  onChange: (code: string) => void;
}

/** Codes in alphabetical order, so that each stays under the same thumb position when it is used. */
export function CodeChoice({ codes, value, onChange }: CodeChoiceProps): ReactElement | null {
  if (codes.length === 0) return null;
  const options = [...codes].sort().map((code) => ({
    value: code,
    label: code.length > MAX_LABEL_LENGTH ? `${code.slice(0, MAX_LABEL_LENGTH - 1)}…` : code,
  }));
  return (
    <Choice
      label={t('Recent codes')}
      isLabelHidden
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
