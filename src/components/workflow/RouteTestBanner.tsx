import type { useRouteTest } from '../../hooks/workflow/useWorkflows';
import { describeError } from '../../utils/describeError';
import type { Route } from '../../utils/workflow/routeDraft';
import { Banner, type BannerProps } from '../base';

interface RouteTestBannerProps {
  subjectLabel: string;
  routes: Route[];
  test: ReturnType<typeof useRouteTest>;
  onClear: () => void;
}

function describeTest({
  subjectLabel,
  routes,
  test,
}: RouteTestBannerProps): Pick<BannerProps, 'tone' | 'message'> {
  if (test.error) {
    return { tone: 'danger', message: describeError(test.error) };
  }
  if (!test.data) {
    return { tone: 'neutral', message: `Testing ${subjectLabel}…` };
  }
  const { routeId, reason } = test.data;
  const route = routes.find(({ id }) => id === routeId);
  if (!route) {
    return {
      tone: 'warning',
      message: `${subjectLabel} matches no route, so it would only go to the archive.`,
    };
  }
  return reason === 'undecided'
    ? {
        tone: 'warning',
        message: `${subjectLabel} lacks an answer that “${route.name}” checks, so it goes to that approver to be safe.`,
      }
    : { tone: 'success', message: `${subjectLabel} would take “${route.name}”.` };
}

export function RouteTestBanner(props: RouteTestBannerProps): React.JSX.Element {
  return (
    <Banner
      {...describeTest(props)}
      icon="science"
      action={{ label: 'End test', onPress: props.onClear }}
    />
  );
}
