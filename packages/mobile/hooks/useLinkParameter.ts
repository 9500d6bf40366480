import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Passes a deep link's parameter to `apply` once, then clears it, so that the same link works again. */
export function useLinkParameter(name: string, apply: (value: string) => void): void {
  const value = useLocalSearchParams()[name];
  const applyValue = useEffectEvent(apply);
  useEffect(() => {
    if (typeof value !== 'string') return;
    applyValue(value);
    router.setParams({ [name]: undefined });
  }, [name, value]);
}
