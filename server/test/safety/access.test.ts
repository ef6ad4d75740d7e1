import { describe, expect, test } from 'vitest';
import { createSession } from '../../src/auth/sessions';
import { ALL_ROLES } from '../../src/users/roles';
import { createTestClient } from '../support/testClient';
import { createTestServer, TEST_ENVIRONMENT } from '../support/testServer';
import { callOperation, OPERATIONS, PROTECTED_OPERATIONS } from './operations';
import { createPopulatedOrganisation, PASSWORD, TARGET_SECRET } from './populatedOrganisation';
import { createCaller, getSampleRequest } from './sampleRequests';

const server = await createTestServer({ LOG_LEVEL: 'debug' });
const organisation = await createPopulatedOrganisation(server, 'Northfield');

const SECRETS = [
  PASSWORD,
  TARGET_SECRET,
  TEST_ENVIRONMENT.SECRET_KEY,
  '$argon2',
  organisation.admin.token,
  organisation.credentials.memberToken,
  organisation.credentials.code,
];

const findSecrets = (text: string) => SECRETS.filter(secret => text.includes(secret));

test('every route of the app is in openapi.json', () => {
  const declaredRoutes = OPERATIONS.map(
    ({ method, path }) => `${method} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
  );
  const isConsolePath = (path: string) => /^\/($|app\b)/.test(path);

  const routes = server.app.routes
    .filter(({ method, path }) => method !== 'ALL' && !isConsolePath(path))
    .map(({ method, path }) => `${method} ${path}`);

  expect(new Set(routes)).toEqual(new Set(declaredRoutes));
});

test('every operation declares an access rule', () => {
  expect(OPERATIONS.filter(({ access }) => !access?.length)).toEqual([]);
});

test('only the expected operations are public', () => {
  const publicIds = OPERATIONS.filter(({ access }) => access === 'public').map(
    ({ operationId }) => operationId,
  );

  expect(publicIds.sort()).toEqual([
    'completeDriveAuthorization',
    'getHealth',
    'getReadiness',
    'login',
    'requestPasswordReset',
    'setPassword',
  ]);
});

describe.each(PROTECTED_OPERATIONS)('$operationId', operation => {
  test('refuses a missing or unknown token', async () => {
    const request = getSampleRequest(operation, organisation);
    const callers = [server.anonymous, createTestClient(server.app, 'unknown')];

    const responses = await Promise.all(
      callers.map(caller => callOperation(caller, operation, request)),
    );

    expect(responses.map(response => response.status)).toEqual([401, 401]);
  });

  test('admits exactly its declared roles', async () => {
    const admittedRoles = [];
    for (const role of ALL_ROLES) {
      const caller = createTestClient(
        server.app,
        await createSession(server.db, organisation[role].id),
      );
      // Without input the request is refused or harmless, so it leaves the samples usable.
      const { status } = await callOperation(caller, operation, {});
      if (status !== 401 && status !== 403) {
        admittedRoles.push(role);
      }
    }

    expect(new Set(admittedRoles)).toEqual(new Set(operation.access));
  });
});

describe('a valid request', () => {
  test.each(OPERATIONS)(
    'to $operationId succeeds without revealing or logging a secret',
    async operation => {
      await organisation.restoreConsumedState();
      const request = getSampleRequest(operation, organisation);

      const response = await callOperation(
        await createCaller(server, organisation, operation),
        operation,
        request,
      );

      const isExpected = request.expectedStatus
        ? response.status === request.expectedStatus
        : response.status < 300;
      expect(isExpected, `${response.status} ${response.bytes.subarray(0, 500)}`).toBe(true);
      expect(findSecrets(response.bytes.toString())).toEqual([]);
      expect(findSecrets(server.logLines.splice(0).join(''))).toEqual([]);
    },
  );
});
