import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function ProjectsScreen(): ReactElement {
  return <Text>No projects yet</Text>;
}
