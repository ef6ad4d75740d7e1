import type { AxiosAdapter } from 'axios';
import {
  createInMemoryServer,
  IN_MEMORY_SERVER_URL,
} from '../../../dev/inMemoryServer/createInMemoryServer';
import type { MemoryUser } from '../../../dev/inMemoryServer/MemoryDatabase';
import { JOB_SHEET } from './jobSheet';
import { TestDevice } from './TestDevice';

const devices: TestDevice[] = [];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  devices.splice(0).forEach(device => device.session.dispose());
  jest.useRealTimers();
});

/** Advances the fake clock until `promise` settles. */
export async function runTimersUntil<Result>(promise: Promise<Result>, stepMs = 100) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(stepMs);
  }
  return promise;
}

/** A server with two users and one template, and Ann's signed-in tablet, on a fake clock. */
export async function createSyncFixture() {
  const server = createInMemoryServer();
  const { database } = server;
  const ann = database.addUser('Ann Archer');
  const bob = database.addUser('Bob Baker');
  const template = database.publishTemplate('Job sheet', JOB_SHEET);

  async function addDevice(user: MemoryUser, httpAdapter: AxiosAdapter = server.httpAdapter) {
    const device = new TestDevice(IN_MEMORY_SERVER_URL, httpAdapter);
    devices.push(device);
    await device.signIn(user);
    return device;
  }

  const countRequests = (text: string) =>
    server.requestLog.filter(line => line.includes(text)).length;
  return {
    server,
    database,
    ann,
    bob,
    template,
    addDevice,
    countRequests,
    tablet: await addDevice(ann),
  };
}
