import { StyleSheet } from 'react-native';
import { AppText } from '../base';

/** Text at the start of a Screen's footer, beside its buttons. */
export function FooterNote({
  text,
  isError = false,
}: {
  text: string;
  isError?: boolean;
}): React.JSX.Element {
  return (
    <AppText
      role={isError ? 'alert' : 'status'}
      color={isError ? 'danger' : 'label'}
      style={styles.note}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
