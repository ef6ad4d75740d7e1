import { getInvalidFieldIds, getMissingFieldIds } from '@triplicate/form-engine';
import { useShallow } from 'zustand/react/shallow';
import { formatCount } from '../../utils/format';
import { Banner } from '../base';
import { listProblemAddresses } from './focusOrder';
import {
  type FormViewContextValue,
  useFormViewContext,
  useSessionSelector,
} from './FormViewContext';
import { getInputKey, requestFocus } from './formViewStore';
import { requireField } from './inputs';

const MAX_LISTED_FIELD_COUNT = 6;

/** Moves the focus to the problem after the one last visited, and from the last to the first. */
export function focusNextProblem({ session, viewStore }: FormViewContextValue): void {
  const addresses = listProblemAddresses(session.store.getState().formState);
  const { lastProblemKey } = viewStore.getState();
  const lastIndex = addresses.findIndex(address => getInputKey(address) === lastProblemKey);
  const address = addresses[(lastIndex + 1) % addresses.length];
  if (address) {
    viewStore.setState({ lastProblemKey: getInputKey(address) });
    requestFocus(viewStore, address);
  }
}

function describeProblems(missingCount: number, invalidCount: number): string {
  const missingText = formatCount(missingCount, 'required field is', 'required fields are');
  const invalidText = formatCount(invalidCount, 'answer needs', 'answers need');
  return [
    missingCount > 0 && `${missingText} empty`,
    invalidCount > 0 && `${invalidText} correcting`,
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Counts and names the fields that block Submit, and jumps to each in turn. */
export function ProblemAlert(): React.ReactNode {
  const context = useFormViewContext();
  const missingIds = useSessionSelector(useShallow(state => getMissingFieldIds(state.formState)));
  const invalidIds = useSessionSelector(useShallow(state => getInvalidFieldIds(state.formState)));
  const fieldIds = [...new Set([...missingIds, ...invalidIds])];
  if (fieldIds.length === 0) {
    return null;
  }
  const labels = fieldIds
    .slice(0, MAX_LISTED_FIELD_COUNT)
    .map(fieldId => requireField(context.session, fieldId).label);
  return (
    <Banner
      tone="danger"
      title={`${describeProblems(missingIds.length, invalidIds.length)}:`}
      message={labels.join(', ') + (fieldIds.length > labels.length ? ', …' : '')}
      numberOfLines={3}
      action={{
        label: 'Go to next',
        icon: 'arrow-downward',
        onPress: () => focusNextProblem(context),
      }}
    />
  );
}
