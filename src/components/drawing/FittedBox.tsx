import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getFitScale, scaleSize, type Size } from './geometry';

interface FittedBoxProps {
  contentSize: Size;
  /** Receives the number of screen points per content unit. */
  children: (scale: number) => React.ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Fills its parent and centres the largest box that has the aspect ratio of `contentSize`. */
export function FittedBox({
  contentSize,
  children,
  boxStyle,
  testID,
}: FittedBoxProps): React.JSX.Element {
  const [availableSize, setAvailableSize] = useState<Size>({ width: 0, height: 0 });
  const scale = getFitScale(contentSize, availableSize);

  return (
    <View
      style={styles.container}
      testID={testID}
      onLayout={event => setAvailableSize(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <View style={[styles.box, scaleSize(contentSize, scale), boxStyle]}>{children(scale)}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute' },
});
