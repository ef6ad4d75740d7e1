import { beforeEach, describe, expect, test } from 'vitest';
import { createTestServer } from '../support/testServer';
import { createReportFixture, type ReportFixture } from './reportFixtures';

const server = await createTestServer();

let org: ReportFixture;
beforeEach(async () => {
  org = await createReportFixture(server);
});

describe('saved reports', () => {
  async function saveReport() {
    return (
      await org.office.post('/reports', {
        name: 'Monthly',
        definition: org.buildReport(['text.customer']),
      })
    ).body;
  }

  test('lists a saved report with its changes', async () => {
    const { id } = await saveReport();

    await org.admin.put(`/reports/${id}`, {
      name: 'Weekly',
      definition: org.buildReport(['number.amount'], { period: 'last7Days' }),
    });

    expect((await org.office.get('/reports')).body).toMatchObject([
      { name: 'Weekly', templateName: 'Service report', definition: { period: 'last7Days' } },
    ]);
  });

  test('deletes a saved report', async () => {
    await org.office.delete(`/reports/${(await saveReport()).id}`);

    expect((await org.office.get('/reports')).body).toEqual([]);
  });
});
