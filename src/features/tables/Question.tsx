import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatLabel, type Label, t } from '@/core/message';
import { IconButton } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export interface Option {
  label: Label;
  detail?: Label;
  isSelected: boolean;
  onSelect: () => void;
}

function OptionList({ options, onDone }: { options: Option[]; onDone?: () => void }): ReactElement {
  return (
    <View>
      {options.map(({ label, detail, isSelected, onSelect }, index) => (
        <OptionRow
          key={index}
          title={formatLabel(label)}
          detail={formatLabel(detail)}
          isChecked={isSelected}
          onPress={() => {
            onDone?.();
            onSelect();
          }}
        />
      ))}
    </View>
  );
}

interface QuestionProps {
  title: string;
  hint?: string;
  options: Option[];
  children?: ReactNode;
}

/** Something that the file leaves open, with every answer in view. */
export function Question({ title, hint, options, children }: QuestionProps): ReactElement {
  return (
    <Section title={title}>
      {hint ? <Text color="mutedText">{hint}</Text> : null}
      {children}
      <OptionList options={options} />
    </Section>
  );
}

export function OptionSheet({
  title,
  options,
  onClose,
}: Pick<QuestionProps, 'title' | 'options'> & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList options={options} onDone={onClose} />
    </Sheet>
  );
}

/** A value that is already settled. Its other options open in a sheet. */
export function SettingRow({
  title,
  options,
}: Pick<QuestionProps, 'title' | 'options'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        title={title}
        detail={formatLabel(options.find(({ isSelected }) => isSelected)?.label)}
        accessory={
          <IconButton
            label={t('Change {title}', { title })}
            icon={ChevronDown}
            onPress={openSheet}
          />
        }
        onPress={openSheet}
      />
      {isOpen && <OptionSheet title={title} options={options} onClose={closeSheet} />}
    </>
  );
}
