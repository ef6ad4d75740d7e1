import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTestServer } from '../support/testServer';
import { callOperation, OPERATIONS, type Operation, type SampleRequest } from './operations';
import { createPopulatedOrganisation } from './populatedOrganisation';
import { createCaller, getSampleRequest } from './sampleRequests';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 25);
const CHUNK_BYTES = 64 * 1024;

const server = await createTestServer({ LOG_LEVEL: 'error' });
const organisation = await createPopulatedOrganisation(server, 'Northfield');

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const ERROR_SHAPE = {
  code: expect.any(String),
  message: expect.any(String),
  details: expect.any(Object),
};

const UNUSUAL_VALUES = [
  ...[undefined, null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [[]], [null]],
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    '\ud800',
    '%',
    '\\',
    "'; --",
    '../..',
    '<script>',
    '{{ x',
    'a\r\nb: c',
  ],
  ...['__proto__', 'constructor', '1e999', '9'.repeat(400), 'x'.repeat(30_000), '('.repeat(5000)],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  '00000000-0000-0000-0000-000000000000',
];

const MALFORMED_JSON = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"a":1}x',
  `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
];

type Path = string[];

function listPaths(value: unknown, path: Path): Path[] {
  const isContainer = typeof value === 'object' && value !== null && !(value instanceof Uint8Array);
  const children = isContainer ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function replaceAt(container, [key, ...rest]: Path, value: unknown) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = rest.length > 0 ? replaceAt(container?.[key], rest, value) : value;
  return copy;
}

function listInputPaths(operation: Operation, request: SampleRequest): Path[] {
  return [
    ...Object.keys(request.params ?? {}).map(name => ['params', name]),
    ...operation.queryNames.map(name => ['query', name]),
    ...(operation.bodyType === 'application/json' ? listPaths(request.body, ['body']) : []),
  ];
}

function expectRefusal(response) {
  expect(response.status, server.logLines.splice(0).join('')).toBeLessThan(500);
  expect(response.status).toBeGreaterThanOrEqual(400);
  expect(response.body).toEqual(ERROR_SHAPE);
}

async function prepareCall(operation: Operation) {
  await organisation.restoreConsumedState();
  const caller = await createCaller(server, organisation, operation);
  return (changeRequest: (request: SampleRequest) => SampleRequest) =>
    callOperation(caller, operation, changeRequest(getSampleRequest(operation, organisation)));
}

const operationsWithInput = OPERATIONS.filter(
  operation => operation.needsSample || operation.queryNames.length > 0,
);

test.each(operationsWithInput)(
  '$operationId accepts or refuses unusual values, and never fails',
  async operation => {
    const call = await prepareCall(operation);
    const paths = listInputPaths(operation, getSampleRequest(operation, organisation));
    const changes =
      paths.length > 0
        ? fc.sample(fc.tuple(fc.constantFrom(...paths), fc.constantFrom(...UNUSUAL_VALUES)), {
            seed: SEED,
            numRuns: RUN_COUNT,
            unbiased: true,
          })
        : [];

    for (const [path, value] of changes) {
      const { status, body } = await call(request => replaceAt(request, path, value));

      const description = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}: ${server.logLines.splice(0)}`;
      expect(status, description).toBeLessThan(500);
      // The OAuth callback answers a browser with a page.
      if (status >= 400 && operation.operationId !== 'completeDriveAuthorization') {
        expect(body, description).toEqual(ERROR_SHAPE);
      }
    }
  },
);

describe.each(OPERATIONS.filter(({ bodyType }) => bodyType))('$operationId', operation => {
  test('refuses a malformed body', async () => {
    const call = await prepareCall(operation);
    const isJson = operation.bodyType === 'application/json';
    const noise = fc.sample(fc.uint8Array({ minLength: 2000 }), { seed: SEED, numRuns: 1 });
    const headers = isJson ? JSON_HEADERS : undefined;
    const bodies = [
      ...(isJson ? MALFORMED_JSON : ['', '%PDF-1.7\u0000', 'PK\u0003\u0004\u0000']).map(text =>
        Buffer.from(text),
      ),
      ...noise,
    ];

    for (const body of bodies) {
      expectRefusal(await call(request => ({ ...request, body, headers })));
    }
  });

  test('refuses a body of another content type', async () => {
    const call = await prepareCall(operation);

    expectRefusal(
      await call(request => ({
        ...request,
        body: Buffer.from([0, 1]),
        headers: { 'Content-Type': 'text/plain' },
      })),
    );
  });

  test('stops reading an endless body at its limit', async () => {
    const call = await prepareCall(operation);
    let readByteCount = 0;
    const body = new ReadableStream({
      pull(controller) {
        readByteCount += CHUNK_BYTES;
        controller.enqueue(new Uint8Array(CHUNK_BYTES));
      },
    });

    const response = await call(request => ({
      ...request,
      body,
      headers: { 'Content-Type': operation.bodyType },
    }));

    expect(response.body).toMatchObject({
      code: 'bodyTooLarge',
      details: { maxBytes: operation.maxBodyBytes },
    });
    expect(readByteCount).toBeLessThanOrEqual(operation.maxBodyBytes + 4 * CHUNK_BYTES);
  });
});
