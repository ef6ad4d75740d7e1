import type { FieldValue } from '@triplicate/form-engine';
import { useScopedSelector } from '../form/FormViewContext';
import type { InputAddress } from '../form/formViewStore';
import { getInputState } from '../form/inputs';
import { getInputScope } from '../form/scopedStores';

export function useInputValue(address: InputAddress): FieldValue | null {
  return useScopedSelector(
    getInputScope(address),
    state => getInputState(state.formState, address)?.value ?? null,
  );
}
