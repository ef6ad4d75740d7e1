import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { TargetFormValues } from '../../utils/workflow/targetForm';
import { TARGET_KINDS, type TargetKind } from '../../utils/workflow/targetKinds';
import { AppText, Badge, Banner, Button, Card, ControlledTextField } from '../base';

interface DriveTargetFieldsProps {
  control: Control<TargetFormValues>;
  kind: TargetKind;
  /** Whether the server has client credentials for this drive. */
  isAvailable: boolean;
  isConnected: boolean;
  isConnecting: boolean;
  onConnect: () => void;
}

export function DriveTargetFields({
  control,
  kind,
  isAvailable,
  isConnected,
  isConnecting,
  onConnect,
}: DriveTargetFieldsProps): React.JSX.Element {
  const { label } = TARGET_KINDS[kind];
  return (
    <Card title={`${label} account`}>
      {isAvailable ? (
        <>
          <View style={styles.status}>
            {isConnected ? (
              <Badge label="Connected" tone="success" icon="check" />
            ) : (
              <Badge label="Not connected" tone="warning" icon="link-off" />
            )}
            <Button
              label={isConnected ? 'Connect again' : 'Connect'}
              icon="open-in-new"
              variant="secondary"
              isLoading={isConnecting}
              onPress={onConnect}
            />
          </View>
          <AppText color="muted">
            You sign in to {label} in your browser. Triplicate never sees your password.
          </AppText>
        </>
      ) : (
        <Banner
          tone="warning"
          isInline
          message={`${label} is not set up on your Triplicate server yet. Ask whoever runs the server to add it.`}
        />
      )}
      <ControlledTextField
        control={control}
        name="directory"
        label="Folder"
        hint={
          kind === 'gdrive'
            ? 'Triplicate creates this folder in My Drive. You can move or share it afterwards.'
            : 'Use / for a folder inside another, such as Reports/2027.'
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
