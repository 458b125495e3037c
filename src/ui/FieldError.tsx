import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function FieldError({ id, message }: { id?: string; message: string }): ReactElement {
  return (
    <Row id={id} gap="xs" role="alert" style={styles.error}>
      <Icon source={CircleAlert} color="danger" size={18} />
      <Text variant="strongLabel" color="danger">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ error: { alignItems: 'flex-start' } });
