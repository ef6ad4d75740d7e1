import { lazy, useState } from 'react';

type LazyScreen<Props> = React.FunctionComponent<Props> & {
  /** Loads the code ahead of time, so that the screen opens without a loading state. */
  preloadScreen: () => Promise<unknown>;
};

/** Defers a screen's code until it is first opened, so that field work starts sooner. */
export function createLazyScreen<Name extends string, Props extends object>(
  loadModule: () => Promise<Record<NoInfer<Name>, React.ComponentType<Props>>>,
  exportName: Name,
): LazyScreen<Props> {
  let loadedScreen: React.ComponentType<Props> | undefined;

  async function preloadScreen(): Promise<{ default: React.ComponentType<Props> }> {
    const [screenModule, { withGestureRoot }] = await Promise.all([
      loadModule(),
      import('./withGestureRoot'),
    ]);
    loadedScreen = withGestureRoot(screenModule[exportName]);
    return { default: loadedScreen };
  }

  const suspendingScreen: React.ComponentType<Props> = lazy(preloadScreen);

  function DeferredScreen(props: Props): React.JSX.Element {
    // `lazy` suspends on its first render even if the module is already loaded.
    const [Screen] = useState(() => loadedScreen ?? suspendingScreen);
    return <Screen {...props} />;
  }

  return Object.assign(DeferredScreen, { preloadScreen });
}
