import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod/mini';

import type { StakeParameters } from './stakeParameters';

/**
 * State that is mirrored in the route parameter `name`, so that a reload restores it. A parameter
 * that is malformed, or was written for another `targetKey`, gives `defaultValue`.
 */
export function usePegParameter<Value>(
  name: 'pegDistance' | 'pegSettings',
  targetKey: string,
  schema: z.ZodMiniType<Value>,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const text = useLocalSearchParams<StakeParameters>()[name];
  const [value, setValue] = useState(() => {
    if (!text) return defaultValue;
    try {
      return z.tuple([z.literal(targetKey), schema]).parse(JSON.parse(text))[1];
    } catch {
      return defaultValue;
    }
  });
  const changeValue = (newValue: Value): void => {
    setValue(newValue);
    router.setParams({ [name]: JSON.stringify([targetKey, newValue]) });
  };
  return [value, changeValue];
}
