import { lazy } from 'react';

/** Defers a screen's code until it is first opened, so that field work starts sooner. */
export function createLazyScreen<Name extends string, Props>(
  loadModule: () => Promise<Record<NoInfer<Name>, React.ComponentType<Props>>>,
  exportName: Name,
): React.ComponentType<Props> {
  return lazy<React.ComponentType<Props>>(async () => ({
    default: (await loadModule())[exportName],
  }));
}
