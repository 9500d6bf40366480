import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Passes a deep link's parameter to `apply` once, and clears it, so that the same link works again. */
export function useLinkParameter(name: string, apply: (value: string) => void): void {
  const value = useLocalSearchParams()[name];
  const navigation = useNavigation<{ setParams: (params: Record<string, undefined>) => void }>();
  const applyValue = useEffectEvent(apply);
  useEffect(() => {
    if (typeof value !== 'string') return;
    navigation.setParams({ [name]: undefined });
    applyValue(value);
  }, [name, value, navigation]);
}

/** Ignores a value that is not one of `options`. */
export function useLinkOption<Option extends string>(
  name: string,
  options: readonly Option[],
  apply: (option: Option) => void,
): void {
  useLinkParameter(name, (value) => {
    const option = options.find((candidate) => candidate === value);
    if (option) apply(option);
  });
}
