import { View } from 'react-native';
import { formatCount } from '../../utils/format';
import type { Selection } from '../../utils/templateEdits/selection';
import { Dialog, OptionRow } from '../base';
import type { Problem } from './problems';

const MAX_LISTED_PROBLEM_COUNT = 50;

interface ProblemsDialogProps {
  problems: readonly Problem[];
  onSelect: (selection: Selection) => void;
  onClose: () => void;
}

export function ProblemsDialog({
  problems,
  onSelect,
  onClose,
}: ProblemsDialogProps): React.JSX.Element {
  return (
    <Dialog
      title={`${formatCount(problems.length, 'problem')} to fix`}
      message="Choose a problem to go to it. The template can be published once none is left."
      maxWidth={560}
      onClose={onClose}
    >
      <View>
        {problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(({ subject, text, selection }, index) => (
          <OptionRow
            key={index}
            icon="error-outline"
            isDestructive
            label={subject}
            description={text}
            onPress={() => {
              onClose();
              if (selection) {
                onSelect(selection);
              }
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
