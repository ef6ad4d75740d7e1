import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Schemas } from '../../services/api/apiTypes';
import { describeAlerts } from '../../utils/workflow/describeDelivery';
import { usePlatform } from '../usePlatform';
import { useApi } from '../useWorkspace';

type DeliveryJob = Schemas['DeliveryJob'];

const DELIVERIES_KEY = 'deliveries';
const SENDING_POLL_INTERVAL_MS = 2000;
const IDLE_POLL_INTERVAL_MS = 30_000;

function getPollInterval(jobs: DeliveryJob[] = []): number {
  const isSending = jobs.some(job => job.status === 'queued' && job.lastErrorCode === null);
  return isSending ? SENDING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}

export function useDeliveryLog(
  status: DeliveryJob['status'] | null,
): UseInfiniteQueryResult<DeliveryJob[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [DELIVERIES_KEY, 'log', status],
    queryFn: ({ pageParam }) =>
      api.get('/deliveries', { query: { status: status ?? undefined, after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    refetchInterval: query => getPollInterval(query.state.data?.pages[0]?.items),
  });
}

export function useFormDeliveries(formId: string): UseQueryResult<DeliveryJob[]> {
  const api = useApi();
  return useQuery({
    queryKey: [DELIVERIES_KEY, 'form', formId],
    queryFn: async () => (await api.get('/forms/{id}/deliveries', { path: { id: formId } })).items,
    refetchInterval: query => getPollInterval(query.state.data),
  });
}

export function useDeliveryAlerts(): UseQueryResult<Schemas['DeliveryAlerts']> {
  const api = useApi();
  return useQuery({
    queryKey: [DELIVERIES_KEY, 'alerts'],
    queryFn: () => api.get('/delivery-alerts'),
    refetchInterval: IDLE_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
}

/** Returns the number of alerts, and raises a local notification whenever a newer one arrives. */
export function useNotifiedAlertCount(): number {
  const { notifications } = usePlatform();
  const { data: alerts } = useDeliveryAlerts();
  const notifiedFailureTime = useRef('');
  useEffect(() => {
    const latestJob = alerts?.items[0];
    if (latestJob?.finishedAt && latestJob.finishedAt > notifiedFailureTime.current) {
      notifiedFailureTime.current = latestJob.finishedAt;
      void notifications.showNotification({
        id: 'delivery-alerts',
        ...describeAlerts(latestJob, alerts?.totalCount ?? 1),
      });
    }
  }, [alerts, notifications]);
  return alerts?.totalCount ?? 0;
}

function useDeliveryMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Not awaited: the refetch can unmount the caller, whose own callbacks would then be skipped.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [DELIVERIES_KEY] }),
  });
}

export function useResendDelivery(
  id: string,
): UseMutationResult<unknown, Error, Schemas['ResendRequest']> {
  const api = useApi();
  return useDeliveryMutation(body => api.post('/deliveries/{id}/resend', { path: { id }, body }));
}

export function useIssueInvoice({ id, formId }: DeliveryJob): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useDeliveryMutation(async () => {
    await api.post('/deliveries/{id}/resend', { path: { id }, body: {} });
    for (const key of ['storedOutputs', 'formHistory']) {
      void queryClient.invalidateQueries({ queryKey: [key, formId] });
    }
  });
}

export function useDismissAlert(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useDeliveryMutation(() => api.post('/deliveries/{id}/dismiss', { path: { id } }));
}

export function useResendAlerts(): UseMutationResult<Schemas['ResendResult'], Error, void> {
  const api = useApi();
  return useDeliveryMutation(() => api.post('/delivery-alerts/resend'));
}
