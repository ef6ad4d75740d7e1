import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import type { EditSession } from '../../services/editing/EditSession';
import { Banner, Button, Screen, showToast } from '../base';
import { FormView, type FormViewHandle } from '../form/FormView';

interface TrialViewProps {
  session: EditSession;
  name: string;
  subtitle: string;
  onClose: () => void;
}

/** The real form editor on the draft. */
export function TrialView({ session, name, subtitle, onClose }: TrialViewProps): React.JSX.Element {
  const formRef = useRef<FormViewHandle>(null);

  function checkAnswers(): void {
    if (formRef.current?.checkAnswers()) {
      showToast('success', 'This form could be submitted', 'Nothing was sent.');
    }
  }

  return (
    <View style={styles.cover}>
      <Screen
        title={name}
        subtitle="Trying it out"
        onBack={onClose}
        actions={<Button label="Check" icon="task-alt" onPress={checkAnswers} />}
        banner={
          <Banner tone="info" icon="science" message="Nothing you enter here is saved or sent." />
        }
      >
        <FormView
          ref={formRef}
          session={session}
          title={name}
          subtitle={subtitle}
          hasSectionIndex
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ cover: { flex: 1, backgroundColor: colors.background } });
