import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement, type ReactNode, useState } from 'react';

import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { createStyleHook, LARGE_TARGET_SIZE, SPACING } from './theme';
import { Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  /** Opens the section whenever this becomes true. The user can still close it. */
  shouldOpen?: boolean;
  /** Keeps the section open, for example while it holds an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

interface DisclosureHeaderProps {
  title: string;
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

const DisclosureHeader = memo(function DisclosureHeader({
  title,
  isOpen,
  onChange,
}: DisclosureHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-expanded={isOpen}
      onPress={() => onChange(!isOpen)}
      style={styles.header}
    >
      <Text variant="strong">{title}</Text>
      <Icon source={isOpen ? ChevronUp : ChevronDown} color="accent" />
    </Touchable>
  );
});

/** A collapsed section for options that most users never need. */
export function Disclosure({
  title,
  shouldOpen = false,
  isForcedOpen,
  children,
}: DisclosureProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(shouldOpen);
  const [previousShouldOpen, setPreviousShouldOpen] = useState(shouldOpen);
  if (shouldOpen !== previousShouldOpen) {
    setPreviousShouldOpen(shouldOpen);
    if (shouldOpen) setIsOpen(true);
  }
  if (isForcedOpen && !isOpen) setIsOpen(true);
  return (
    <Column gap="none" style={styles.section}>
      <DisclosureHeader title={title} isOpen={isOpen} onChange={setIsOpen} />
      {isOpen && (
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { borderTopWidth: 1, borderColor: colors.rule },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: LARGE_TARGET_SIZE,
    paddingRight: SPACING.md,
  },
  content: { paddingBottom: SPACING.lg },
}));
