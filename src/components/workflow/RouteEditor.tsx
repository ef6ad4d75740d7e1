import type { CompiledTemplate } from '@triplicate/form-engine';
import { useState } from 'react';
import { useCreatedChoice } from '../../hooks/workflow/useCreatedChoice';
import type { RouteChoices } from '../../hooks/workflow/useRouteChoices';
import type { WorkflowDraft } from '../../hooks/workflow/useWorkflowDraft';
import type { TargetKind } from '../../utils/workflow/targetKinds';
import { RouteList } from './RouteList';
import { RoutePartDialog } from './RoutePartDialog';
import type { RoutePart } from './RouteSteps';

interface RouteEditorProps {
  draft: WorkflowDraft;
  template: CompiledTemplate;
  choices: RouteChoices;
  match: { routeId: string | null; label: string } | null;
  /** Each opens a screen above this one, so that the draft stays. */
  onOpenNewFormat: () => void;
  onOpenNewTarget: (kind: TargetKind) => void;
}

/** The routes and their dialogs. A format or target created from a route is added to that route. */
export function RouteEditor({
  onOpenNewFormat,
  onOpenNewTarget,
  ...listProps
}: RouteEditorProps): React.JSX.Element {
  const { draft, template, choices } = listProps;
  const [selection, setSelection] = useState<{ routeId: string; part: RoutePart } | null>(null);
  const expectNewFormat = useCreatedChoice(choices.formats);
  const expectNewTarget = useCreatedChoice(choices.targets);
  const route = draft.routes.find(({ id }) => id === selection?.routeId);

  function createFormat(routeId: string): void {
    setSelection(null);
    expectNewFormat(id =>
      draft.updateRoute(routeId, ({ outputFormatIds }) => ({
        outputFormatIds: [...outputFormatIds, id],
      })),
    );
    onOpenNewFormat();
  }

  function createTarget(routeId: string, kind: TargetKind): void {
    setSelection(null);
    expectNewTarget(id =>
      draft.updateRoute(routeId, ({ targetIds }) => ({ targetIds: [...targetIds, id] })),
    );
    onOpenNewTarget(kind);
  }

  return (
    <>
      <RouteList {...listProps} onEdit={(routeId, part) => setSelection({ routeId, part })} />
      {route && selection && (
        <RoutePartDialog
          {...{ route, template, choices }}
          part={selection.part}
          onChange={changes => draft.updateRoute(route.id, () => changes)}
          onCreateFormat={() => createFormat(route.id)}
          onCreateTarget={kind => createTarget(route.id, kind)}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
