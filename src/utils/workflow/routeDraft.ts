import { validateCondition, type CompiledTemplate } from '@triplicate/form-engine';
import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../services/api/apiTypes';

export type Route = Schemas['SavedWorkflowRoute'];

export interface RouteProblem {
  /** A `danger` blocks saving. */
  tone: 'danger' | 'warning';
  message: string;
}

export function createRoute(existingRoutes: Route[]): Route {
  return {
    id: createUuid(),
    name: `Route ${existingRoutes.length + 1}`,
    condition: null,
    approverId: null,
    outputFormatIds: [],
    targetIds: [],
  };
}

/** Adds `route` last, or above a final catch-all route, below which no form would reach it. */
export function insertRoute(routes: Route[], route: Route): Route[] {
  const hasCatchAll = routes.length > 0 && !routes[routes.length - 1].condition;
  const index = hasCatchAll ? routes.length - 1 : routes.length;
  return [...routes.slice(0, index), route, ...routes.slice(index)];
}

export function moveRoute(routes: Route[], fromIndex: number, toIndex: number): Route[] {
  const others = routes.filter((_, index) => index !== fromIndex);
  return [...others.slice(0, toIndex), routes[fromIndex], ...others.slice(toIndex)];
}

/** Returns the index that a card takes when it is dragged by `offset` past cards of `heights`. */
export function getDropIndex(heights: number[], fromIndex: number, offset: number): number {
  const step = Math.sign(offset);
  let index = fromIndex;
  let remainingDistance = Math.abs(offset);
  while (step !== 0 && remainingDistance > (heights[index + step] ?? Infinity) / 2) {
    index += step;
    remainingDistance -= heights[index];
  }
  return index;
}

export function findRouteProblem(
  template: CompiledTemplate,
  routes: Route[],
  index: number,
): RouteProblem | null {
  const route = routes[index];
  if (validateCondition(template, route.condition)) {
    return { tone: 'danger', message: 'The condition has a mistake. Open it to see where.' };
  }
  if (route.targetIds.length > 0 && route.outputFormatIds.length === 0) {
    return {
      tone: 'danger',
      message: 'Choose what to create, so that there is something to send.',
    };
  }
  const catchAll = routes.slice(0, index).find(earlierRoute => !earlierRoute.condition);
  return catchAll
    ? {
        tone: 'warning',
        message: `No form gets this far, because “${catchAll.name}” takes every form. Give it a condition or move it down.`,
      }
    : null;
}
