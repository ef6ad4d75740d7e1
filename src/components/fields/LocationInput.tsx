import type { GpsValue } from '@triplicate/form-engine';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { formatCoordinates } from '../../utils/formatCoordinates';
import { formatListTime, joinDetails } from '../../utils/format';
import { AppText, Icon } from '../base';
import { useFormViewContext } from '../form/FormViewContext';
import { InputFrame } from './InputFrame';
import { getLockControl, ReadOnlyInput } from './ReadOnlyInput';
import { ClearButton } from './TapInputs';
import type { FormInput } from './useFormInput';

type CaptureStatus = 'idle' | 'locating' | 'unavailable';

function describeLocation(
  position: GpsValue | null,
  status: CaptureStatus,
): { title: string; detail: string } {
  if (status === 'locating') {
    return { title: 'Finding your location…', detail: '' };
  }
  if (position) {
    const accuracy = position.accuracyM !== null && `Within ${Math.round(position.accuracyM)} m`;
    return {
      title: formatCoordinates(position),
      detail: joinDetails(
        status === 'unavailable' && 'Could not update',
        accuracy,
        formatListTime(position.capturedAt),
      ),
    };
  }
  return status === 'unavailable'
    ? { title: 'Location unavailable', detail: 'Check that location is on, then tap to try again.' }
    : { title: 'Use my location', detail: '' };
}

export function LocationInput({ input }: { input: FormInput }): React.JSX.Element {
  const { session } = useFormViewContext();
  const [status, setStatus] = useState<CaptureStatus>('idle');
  const position = input.text ? (input.value as GpsValue) : null;
  const isEditable = input.access === 'editable';
  if (!isEditable && !position) {
    return <ReadOnlyInput input={input} />;
  }

  async function captureLocation(): Promise<void> {
    input.endTyping();
    setStatus('locating');
    setStatus((await session.captureLocation(input.address.fieldId)) ? 'idle' : 'unavailable');
  }

  const { title, detail } = describeLocation(position, status);
  const captureControl = {
    'aria-label': `${input.label}: ${title} ${detail}`.trim(),
    'aria-busy': status === 'locating',
    onPress: status === 'locating' ? undefined : captureLocation,
  };
  return (
    <InputFrame
      input={input}
      control={isEditable ? captureControl : getLockControl(input)}
      accessory={isEditable && <ClearButton input={input} />}
    >
      <View style={styles.row}>
        {status === 'locating' ? (
          <ActivityIndicator size={22} color={colors.primary} aria-hidden />
        ) : (
          <Icon
            name={status === 'unavailable' && !position ? 'location-disabled' : 'my-location'}
          />
        )}
        <View style={styles.text}>
          <AppText variant="value" color={position || status !== 'idle' ? 'text' : 'primary'}>
            {title}
          </AppText>
          {detail !== '' && (
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          )}
        </View>
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: 6 },
  text: { flex: 1, gap: 2 },
});
