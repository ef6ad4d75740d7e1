import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../config/theme';
import { AppText, Button, Icon } from '../base';

interface RowMessagesProps {
  tone: 'danger' | 'warning';
  title: string;
  messages: { rowNumber: number; text: string }[];
}

const COLLAPSED_MESSAGE_COUNT = 5;

/** Lists what is wrong with rows of a spreadsheet, by the row numbers that its user sees. */
export function RowMessages({
  tone,
  title,
  messages,
  children,
}: React.PropsWithChildren<RowMessagesProps>): React.JSX.Element {
  const [isExpanded, setIsExpanded] = useState(false);
  const { foreground, background } = tones[tone];
  const visibleMessages = isExpanded ? messages : messages.slice(0, COLLAPSED_MESSAGE_COUNT);
  return (
    <View style={[styles.panel, { borderColor: background }]}>
      <View style={[styles.header, { backgroundColor: background }]}>
        <Icon name={tone === 'danger' ? 'error' : 'content-copy'} size={20} color={foreground} />
        <AppText variant="bodyStrong" color={tone} role="heading" style={styles.text}>
          {title}
        </AppText>
      </View>
      <View style={styles.body}>
        {visibleMessages.map(({ rowNumber, text }, index) => (
          <View key={index} style={styles.message}>
            <AppText
              variant="bodyStrong"
              color="label"
              style={styles.rowNumber}
            >{`Row ${rowNumber}`}</AppText>
            <AppText style={styles.text}>{text}</AppText>
          </View>
        ))}
        {visibleMessages.length < messages.length && (
          <Button
            label={`Show ${messages.length - visibleMessages.length} more`}
            variant="link"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderWidth: 1, borderRadius: radii.input },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  body: { gap: spacing.sm, padding: spacing.md },
  message: { flexDirection: 'row', gap: spacing.sm },
  rowNumber: { minWidth: 60 },
  text: { flex: 1 },
});
