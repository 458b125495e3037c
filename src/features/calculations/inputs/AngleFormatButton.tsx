import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { formatLabel, t } from '@/core/message';
import { UNIT_CHOICES } from '@/features/settings/UnitChoices';
import { OptionSheet } from '@/features/tables/Question';
import { describeEntry, formatEntry } from '@/quantities/formatEntry';
import { localizeSeparators } from '@/quantities/parseNumber';
import type { EntryFormat } from '@/quantities/units';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';

import { useInputEnvironment } from './inputContext';

/** In degrees. It is exact in every format. */
const EXAMPLE_BEARING = 112.725;

function describeExample(format: EntryFormat, decimalSeparator: '.' | ','): string {
  return t('Type {text} for {bearing}', {
    text: localizeSeparators(formatEntry(EXAMPLE_BEARING, 'bearing', format), decimalSeparator),
    bearing: describeEntry(EXAMPLE_BEARING, 'bearing', format),
  });
}

/** Shows the draft's angle format, and converts its angles to another. */
export function AngleFormatButton(): ReactElement {
  const { entryFormat, changeFormat } = useInputEnvironment();
  const { decimalSeparator } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { options } = UNIT_CHOICES.angleFormat;
  const name = formatLabel(
    options.find(({ value }) => value === entryFormat.angleFormat)?.label ?? '',
  );
  return (
    <>
      <Button
        label={name}
        accessibilityLabel={t('Angle format: {name}', { name })}
        icon={ChevronDown}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('Angle format')}
          options={options.map(({ value: angleFormat, label }) => ({
            label,
            detail: describeExample({ ...entryFormat, angleFormat }, decimalSeparator),
            isSelected: angleFormat === entryFormat.angleFormat,
            onSelect: () =>
              angleFormat !== entryFormat.angleFormat && changeFormat({ angleFormat }),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
