import { getField, type CompiledTemplate } from '@triplicate/form-engine';
import type { Option } from '../../components/base';
import { describeOutputKind, OUTPUT_KIND_APPEARANCES } from '../../config/outputKinds';
import {
  describeTarget,
  needsConnection,
  TARGET_KINDS,
  type Target,
} from '../../utils/workflow/targetKinds';
import { useOutputFormats } from '../outputs/useOutputFormats';
import { useDeliveryTargets } from './useDeliveryTargets';
import { useApprovers } from './useWorkflows';

/** What the routes of one template can use. */
export interface RouteChoices {
  approvers: Option[];
  formats: Option[];
  targets: Option[];
}

interface RouteChoicesQuery {
  data: RouteChoices | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => void;
}

function fitsTemplate({ config }: Target, template: CompiledTemplate): boolean {
  const fieldId = config.kind === 'email' && config.recipientFieldId;
  return !fieldId || getField(template, fieldId)?.type === 'text';
}

export function useRouteChoices(templateId: string, template: CompiledTemplate): RouteChoicesQuery {
  const approvers = useApprovers();
  const formats = useOutputFormats();
  const targets = useDeliveryTargets();
  const queries = [approvers, formats, targets];

  const data = approvers.data &&
    formats.data &&
    targets.data && {
      approvers: approvers.data.map(user => ({
        value: user.id,
        label: user.displayName,
        description: user.status === 'invited' ? 'Has not accepted the invitation yet' : user.email,
      })),
      formats: formats.data
        .filter(format => format.templateId === null || format.templateId === templateId)
        .map(format => ({
          value: format.id,
          label: format.name,
          description: describeOutputKind(format.kind, format.fileType),
          icon: OUTPUT_KIND_APPEARANCES[format.kind].icon,
        })),
      targets: targets.data.items
        .filter(target => fitsTemplate(target, template))
        .map(target => ({
          value: target.id,
          label: target.name,
          description: needsConnection(target) ? 'Not connected yet' : describeTarget(target),
          icon: TARGET_KINDS[target.config.kind].icon,
        })),
    };

  return {
    data,
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}
