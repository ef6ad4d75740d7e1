import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import type { StandInDevice } from '../dev/standIns/createStandInDevice';
import type { PlatformAdapters } from '../src/platform/PlatformAdapters';
import type { AppProcess, Scheduler } from './Scheduler';

const WRITE_METHODS = ['setMany', 'writeBytes', 'importFile'];
const WRITE_FAILURE_PROBABILITY = 0.04;

const NETWORK_FAULT_WEIGHTS = {
  none: 88,
  lostRequest: 2,
  lostResponse: 4,
  /** Times out on the device and reaches the server later. */
  lateRequest: 2,
  errorBeforeCommit: 1,
  errorAfterCommit: 2,
  captivePortal: 1,
};

/** Form writes are the requests whose faults matter most, so they fail more often. */
const FORM_WRITE_FAULT_WEIGHTS = { ...NETWORK_FAULT_WEIGHTS, none: 28 };

interface ProcessContext {
  scheduler: Scheduler;
  process: AppProcess;
  standIn: StandInDevice;
  serverAdapter: AxiosAdapter;
  countEvent(name: string): void;
}

function scheduleMethods<Adapter extends object>(context: ProcessContext, adapter: Adapter) {
  const { scheduler, process, countEvent } = context;
  const methods = Object.entries(adapter).map(([name, method]) => [
    name,
    (...args: unknown[]) =>
      scheduler.schedule(process, () => {
        if (WRITE_METHODS.includes(name) && scheduler.drawFault(WRITE_FAILURE_PROBABILITY)) {
          countEvent('fault failedWrite');
          throw new Error(`Injected failure of ${name}`);
        }
        return method(...args);
      }),
  ]);
  return Object.fromEntries(methods) as Adapter;
}

function createFaultyNetwork(context: ProcessContext): AxiosAdapter {
  const { scheduler, process, standIn, serverAdapter, countEvent } = context;
  return async config => {
    const createResponse = (status: number, contentType: string, text: string): AxiosResponse => ({
      config,
      status,
      statusText: '',
      headers: { 'content-type': contentType },
      data: config.responseType === 'arraybuffer' ? new TextEncoder().encode(text).buffer : text,
    });
    const respond = (response: AxiosResponse) => scheduler.schedule(process, () => response);
    const fail = (code: string) =>
      scheduler.schedule(process, () => Promise.reject(new AxiosError(code, code, config)));
    const deliver = () =>
      scheduler.schedule(null, () => serverAdapter({ ...config, signal: undefined }));
    const serverError = createResponse(500, 'application/json', '{"code":"internalError"}');

    if (!process.isAlive || standIn.switches.getState().isAirplaneMode) {
      return fail(AxiosError.ERR_NETWORK);
    }
    const isFormWrite = config.method === 'post' && config.url!.startsWith('/forms/');
    const weights = isFormWrite ? FORM_WRITE_FAULT_WEIGHTS : NETWORK_FAULT_WEIGHTS;
    const fault = scheduler.hasFaults ? scheduler.random.drawWeightedKey(weights) : 'none';
    if (fault === 'none') {
      return respond(await deliver());
    }
    countEvent(`fault ${fault}`);
    switch (fault) {
      case 'lostRequest':
        return fail(AxiosError.ERR_NETWORK);
      case 'lostResponse':
        await deliver();
        return fail(AxiosError.ERR_NETWORK);
      case 'lateRequest':
        // Waiting for a turn before it is queued makes the request arrive later.
        void scheduler.schedule(null, () => null).then(deliver);
        return fail(AxiosError.ETIMEDOUT);
      case 'errorBeforeCommit':
        return respond(serverError);
      case 'errorAfterCommit':
        await deliver();
        return respond(serverError);
      case 'captivePortal':
        return respond(createResponse(200, 'text/html', '<h1>Guest Wi-Fi</h1>'));
    }
  };
}

/** The stand-in's adapters for one process, with all I/O under the scheduler's control. */
export function createScheduledAdapters(context: ProcessContext): PlatformAdapters {
  const { adapters } = context.standIn;
  return {
    ...adapters,
    keyValueStorage: scheduleMethods(context, adapters.keyValueStorage),
    tokenStorage: scheduleMethods(context, adapters.tokenStorage),
    files: scheduleMethods(context, adapters.files),
    httpAdapter: createFaultyNetwork(context),
  };
}
