import { waitFor } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/inMemoryServer/createInMemoryServer';
import { renderApp } from '../support/renderApp';

const ALERTS = {
  totalCount: 2,
  items: [
    {
      formTitle: 'Canal Mills',
      formatName: 'Report PDF',
      targetName: 'Job system',
      recipientAddress: null,
      finishedAt: '2027-01-10T12:00:00.000Z',
    },
  ],
};

function createServerWithAlerts() {
  const server = createInMemoryServer();
  const httpAdapter: typeof server.httpAdapter = async config =>
    config.url?.endsWith('/delivery-alerts')
      ? { status: 200, statusText: 'OK', headers: {}, config, data: JSON.stringify(ALERTS) }
      : server.httpAdapter(config);
  return { ...server, httpAdapter };
}

test('notifies an administrator of failed deliveries without opening Delivery', async () => {
  const server = createServerWithAlerts();

  const { device } = await renderApp({ server, user: server.database.addUser('Alex', 'admin') });

  await waitFor(() =>
    expect(device.outputs.notifications).toMatchObject([
      { title: '2 deliveries failed', body: 'Canal Mills: Report PDF to Job system' },
    ]),
  );
});
