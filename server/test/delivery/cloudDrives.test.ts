import { describe, expect, test } from 'vitest';
import { CLOUD_DRIVE_KINDS, type CloudDriveKind } from '../../src/delivery/targetSchemas';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';
import { runNextAttempt } from './deliveryFixtures';
import { DRIVE_CREDENTIALS, startDriveServer } from './servers/driveServer';

const server = await createTestServer(
  Object.fromEntries(
    ['DROPBOX', 'ONEDRIVE', 'GOOGLE_DRIVE'].flatMap(prefix => [
      [`${prefix}_CLIENT_ID`, DRIVE_CREDENTIALS.clientId],
      [`${prefix}_CLIENT_SECRET`, DRIVE_CREDENTIALS.clientSecret],
    ]),
  ),
);

async function connectDrive(kind: CloudDriveKind) {
  const drive = await startDriveServer(kind);
  const { endpoints } = drive;
  server.dependencies.cloudDriveEndpoints = {
    dropbox: endpoints,
    onedrive: endpoints,
    gdrive: endpoints,
  };
  const org = await createWorkflowFixture(server);
  const target = await org.routeToTarget({ kind, directory: 'Отчёты/#1 東京' });
  const { body } = await org.admin.post(`/delivery-targets/${target.id}/connect`);
  const consent = await fetch(body.authorizationUrl, { redirect: 'manual' });
  const callbackUrl = consent.headers.get('Location')!;
  await server.anonymous.get(callbackUrl);

  async function deliverForm() {
    const form = await org.submit({ customer: 'Łódź 😀' });
    await server.runJobs();
    return (await org.getDeliveries(form.id))[0];
  }

  return { drive, org, target, callbackUrl, deliverForm };
}

describe.each(CLOUD_DRIVE_KINDS)('%s', kind => {
  test('uploads under a non-ASCII path', async () => {
    const { drive, deliverForm } = await connectDrive(kind);

    await deliverForm();

    expect(drive.getUploadedPaths()).toEqual([
      expect.stringMatching(/^\/Отчёты\/_1 東京\/.*Łódź.*\.xml$/),
    ]);
  });

  test('refreshes an expired token, twice in a row', async () => {
    const { drive, deliverForm } = await connectDrive(kind);

    drive.expireAccessTokens();
    await deliverForm();
    drive.expireAccessTokens();
    await deliverForm();

    expect(drive.getUploadedPaths()).toHaveLength(2);
  });

  test('retries later after a 429', async () => {
    const { drive, deliverForm } = await connectDrive(kind);
    drive.faults.nextReply = { status: 429, headers: { 'Retry-After': '2.128' } };

    expect(await deliverForm()).toMatchObject({ status: 'queued', lastErrorCode: 'rateLimited' });
  });

  test('leaves one file when a retry follows a lost response', async () => {
    const { drive, org, deliverForm } = await connectDrive(kind);
    drive.faults.dropsNextUploadResponse = true;
    const { formId } = await deliverForm();

    await runNextAttempt(server, formId);

    expect(await org.getDeliveries(formId)).toMatchObject([{ status: 'sent', attempts: 2 }]);
    expect(drive.getUploadedPaths()).toHaveLength(1);
  });

  test('asks to reconnect when the grant is revoked', async () => {
    const { drive, deliverForm } = await connectDrive(kind);
    drive.revokeGrant();

    expect(await deliverForm()).toMatchObject({
      status: 'failed',
      lastErrorCode: 'reconnectRequired',
    });
  });
});

test('uses a rotated refresh token once when uploads run concurrently', async () => {
  const { drive, org, target } = await connectDrive('onedrive');
  drive.expireAccessTokens();

  await Promise.all([1, 2, 3].map(() => org.admin.post(`/delivery-targets/${target.id}/test`)));

  expect(drive.getUploadedPaths()).toHaveLength(3);
});

test("treats Google Drive's 403 rateLimitExceeded as a rate limit", async () => {
  const { drive, deliverForm } = await connectDrive('gdrive');
  drive.faults.nextReply = {
    status: 403,
    body: { error: { errors: [{ reason: 'rateLimitExceeded' }] } },
  };

  expect((await deliverForm()).lastErrorCode).toBe('rateLimited');
});

test('creates each Google Drive folder once', async () => {
  const { drive, deliverForm } = await connectDrive('gdrive');

  await deliverForm();
  await deliverForm();

  expect(drive.files.filter(file => !file.content)).toHaveLength(2);
});

test('replaces a Google Drive folder that is in the trash', async () => {
  const { drive, deliverForm } = await connectDrive('gdrive');
  await deliverForm();
  drive.files[0].trashed = true;

  await deliverForm();

  expect(drive.files.filter(file => file.path === '/Отчёты' && !file.trashed)).toHaveLength(1);
});

test('accepts an OAuth state only once', async () => {
  const { callbackUrl } = await connectDrive('dropbox');

  const { bytes } = await server.anonymous.get(callbackUrl);

  expect(bytes.toString()).toContain('This link has expired');
});
