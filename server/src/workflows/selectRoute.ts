import { evaluateCondition, type FormState } from '@triplicate/form-engine';
import type { RouteRow } from './tables';

export const ROUTE_REASONS = ['matched', 'always', 'undecided'] as const;

export interface RouteSelection<Route> {
  route: Route;
  reason: (typeof ROUTE_REASONS)[number];
}

/** Returns the first matching route. In doubt a route with an approver matches, so a person checks. */
export function selectRoute<Route extends Pick<RouteRow, 'condition' | 'approverId'>>(
  routes: Route[],
  state: FormState,
): RouteSelection<Route> | null {
  for (const route of routes) {
    const result = evaluateCondition(state, route.condition);
    if (result === true) {
      return { route, reason: route.condition ? 'matched' : 'always' };
    }
    if (result === 'undecided' && route.approverId) {
      return { route, reason: 'undecided' };
    }
  }
  return null;
}
