import type { CompiledTemplate } from '@triplicate/form-engine';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';
import type { RouteChoices } from '../../hooks/workflow/useRouteChoices';
import type { WorkflowDraft } from '../../hooks/workflow/useWorkflowDraft';
import {
  createRoute,
  findRouteProblem,
  getDropIndex,
  insertRoute,
  moveRoute,
  type Route,
} from '../../utils/workflow/routeDraft';
import { AppText, Button, ConfirmDialog, EmptyState, ScreenScroll, type MenuAction } from '../base';
import { RouteCard } from './RouteCard';
import { RouteSteps, type RoutePart } from './RouteSteps';

interface RouteListProps {
  draft: WorkflowDraft;
  template: CompiledTemplate;
  choices: RouteChoices;
  match: { routeId: string | null; label: string } | null;
  onEdit: (routeId: string, part: RoutePart) => void;
}

export function RouteList({
  draft: { routes, setRoutes },
  template,
  choices,
  match,
  onEdit,
}: RouteListProps): React.JSX.Element {
  const heightsById = useRef(new Map<string, number>());
  const [routeToDelete, setRouteToDelete] = useState<Route | null>(null);
  const addAction = {
    label: 'Add route',
    icon: 'add',
    onPress: () => setRoutes(insertRoute(routes, createRoute(routes))),
  } as const;

  function dropRoute(index: number, offset: number): void {
    const heights = routes.map(({ id }) => (heightsById.current.get(id) ?? 0) + spacing.lg);
    setRoutes(moveRoute(routes, index, getDropIndex(heights, index, offset)));
  }

  function duplicateRoute(route: Route, index: number): void {
    const copy = {
      ...route,
      id: createRoute(routes).id,
      name: `${route.name.slice(0, 90)} (copy)`,
    };
    setRoutes(moveRoute([...routes, copy], routes.length, index + 1));
  }

  function getActions(route: Route, index: number): MenuAction[] {
    return [
      { label: 'Rename', icon: 'edit', onPress: () => onEdit(route.id, 'name') },
      {
        label: 'Move up',
        icon: 'arrow-upward',
        disabled: index === 0,
        onPress: () => setRoutes(moveRoute(routes, index, index - 1)),
      },
      {
        label: 'Move down',
        icon: 'arrow-downward',
        disabled: index === routes.length - 1,
        onPress: () => setRoutes(moveRoute(routes, index, index + 1)),
      },
      { label: 'Duplicate', icon: 'content-copy', onPress: () => duplicateRoute(route, index) },
      {
        label: 'Delete',
        icon: 'delete',
        isDestructive: true,
        onPress: () => setRouteToDelete(route),
      },
    ];
  }

  if (routes.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          icon="alt-route"
          title="No routes yet"
          message="Submitted forms only go to the archive. Add a route to ask for approval, create documents and send them."
          action={addAction}
        />
      </ScreenScroll>
    );
  }

  return (
    <ScreenScroll>
      {routes.map((route, index) => (
        <RouteCard
          key={route.id}
          name={route.name}
          position={index + 1}
          problem={findRouteProblem(template, routes, index)}
          matchLabel={match?.routeId === route.id ? match.label : null}
          actions={getActions(route, index)}
          onRename={() => onEdit(route.id, 'name')}
          onMeasure={height => heightsById.current.set(route.id, height)}
          onDrop={offset => dropRoute(index, offset)}
        >
          <RouteSteps {...{ route, template, choices }} onEdit={part => onEdit(route.id, part)} />
        </RouteCard>
      ))}
      <Button {...addAction} variant="link" style={styles.addButton} />
      {routes.every(route => route.condition) && (
        <AppText color="muted" style={styles.note}>
          A form that matches no route only goes to the archive.
        </AppText>
      )}
      {routeToDelete && (
        <ConfirmDialog
          title={`Delete ${routeToDelete.name}?`}
          message="Forms that are already waiting for approval still finish this route."
          confirmLabel="Delete"
          isDestructive
          onClose={() => setRouteToDelete(null)}
          onConfirm={() => {
            setRoutes(routes.filter(route => route.id !== routeToDelete.id));
            setRouteToDelete(null);
          }}
        />
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  addButton: { borderStyle: 'dashed', borderColor: colors.rule },
  note: { textAlign: 'center' },
});
