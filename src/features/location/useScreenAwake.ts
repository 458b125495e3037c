import { useFocusEffect } from 'expo-router';

import { useServices } from '@/services/services';

/** Keeps the display on while the caller's screen is focused. */
export function useScreenAwake(): void {
  useFocusEffect(useServices().keepScreenAwake);
}
