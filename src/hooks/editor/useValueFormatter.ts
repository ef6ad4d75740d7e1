import {
  type Field,
  type FieldValue,
  formatFieldValue,
  type TableColumn,
} from '@triplicate/form-engine';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { deviceLocale } from '../../utils/format';
import { useWorkspace } from '../useWorkspace';

export type ValueFormatter = (input: Field | TableColumn, value: FieldValue | null) => string;

/** Formats values in the device's locale and the organisation's currency. */
export function useValueFormatter(): ValueFormatter {
  const currency = useStore(useWorkspace().accountStore, state => state.organisation.currency);
  return useCallback(
    (input, value) => formatFieldValue(input, value, { locale: deviceLocale, currency }),
    [currency],
  );
}
