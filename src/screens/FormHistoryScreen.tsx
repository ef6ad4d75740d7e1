import { View } from 'react-native';
import { Screen } from '../components/base';
import { FormHistoryView } from '../components/history/FormHistoryView';
import { useForms } from '../hooks/useWorkspaceState';
import type { ScreenProps } from '../navigation/types';
import { getFormHeading } from '../utils/describeForm';
import { styles } from './FormHistoryScreen.styles';

export function FormHistoryScreen({
  navigation,
  route: {
    params: { formId },
  },
}: ScreenProps<'FormHistory'>): React.JSX.Element {
  const summary = useForms(({ inbox, submitted }) =>
    [...inbox, ...submitted].find(({ id }) => id === formId),
  );
  return (
    <Screen
      title="Form history"
      subtitle={summary && getFormHeading(summary)}
      onBack={navigation.goBack}
    >
      <View style={styles.content}>
        <FormHistoryView formId={formId} />
      </View>
    </Screen>
  );
}
