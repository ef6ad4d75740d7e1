import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Option } from '../../components/base';

/**
 * Returns a function to call before opening a screen that creates one of `options`. When the user
 * comes back, its callback receives each option that has appeared meanwhile.
 */
export function useCreatedChoice(options: Option[]): (onCreated: (id: string) => void) => void {
  const isFocused = useIsFocused();
  const pending = useRef<{
    knownIds: Set<string>;
    onCreated: (id: string) => void;
    hasLeft: boolean;
  }>(null);

  useEffect(() => {
    const creation = pending.current;
    if (creation && !isFocused) {
      creation.hasLeft = true;
    } else if (creation?.hasLeft) {
      pending.current = null;
      options
        .filter(({ value }) => !creation.knownIds.has(value))
        .forEach(({ value }) => creation.onCreated(value));
    }
  }, [isFocused, options]);

  return onCreated => {
    pending.current = {
      knownIds: new Set(options.map(({ value }) => value)),
      onCreated,
      hasLeft: false,
    };
  };
}
