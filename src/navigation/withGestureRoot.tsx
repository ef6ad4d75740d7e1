import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Lets a screen detect gestures. At the app's root, this would load the library at every start. */
export function withGestureRoot<Props extends object>(
  Screen: React.ComponentType<Props>,
): React.ComponentType<Props> {
  return function ScreenWithGestureRoot(props: Props): React.JSX.Element {
    return (
      <GestureHandlerRootView>
        <Screen {...props} />
      </GestureHandlerRootView>
    );
  };
}
