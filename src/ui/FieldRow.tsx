import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';

interface FieldMessageProps {
  /** The label of the field. */
  label: string;
  children: ReactNode;
}

type SetMessage = (id: string, message: FieldMessageProps | null) => void;

const SetMessageContext = createContext<SetMessage | null>(null);

/** Renders `children` under the enclosing `FieldRow`, or in place when there is none. */
export function FieldMessage(props: FieldMessageProps): ReactNode {
  const id = useId();
  const setMessage = use(SetMessageContext);
  useLayoutEffect(() => setMessage?.(id, props), [setMessage, id, props]);
  useLayoutEffect(() => () => setMessage?.(id, null), [setMessage, id]);
  return setMessage ? null : props.children;
}

interface FieldRowProps {
  /** False leaves each message under its own field. */
  isSingleLine: boolean;
  children: ReactNode;
}

/** Shows the errors of a line of narrow fields at its full width, where no word or number breaks. */
export function FieldRow({ isSingleLine, children }: FieldRowProps): ReactElement {
  const [messages, setMessages] = useState<Record<string, FieldMessageProps | null>>({});
  const setMessage = useCallback<SetMessage>(
    (id, message) => setMessages((current) => ({ ...current, [id]: message })),
    [],
  );
  const entries = Object.entries(messages).flatMap(([id, message]) =>
    message ? { id, ...message } : [],
  );
  return (
    <>
      <SetMessageContext value={isSingleLine ? setMessage : null}>{children}</SetMessageContext>
      {entries.map((entry) => (
        <Row key={entry.id} style={styles.message}>
          {entries.length > 1 && <Text variant="strongLabel">{entry.label}</Text>}
          <Column gap="xs" isExpanded>
            {entry.children}
          </Column>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ message: { alignItems: 'flex-start' } });
