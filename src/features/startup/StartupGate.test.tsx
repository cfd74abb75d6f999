import { screen } from '@testing-library/react-native';
import { addSubject } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { openSqliteConnection } from '@test/fakes/sqlite-connection';
import { pressButton, renderApp } from '@test/render-app';

import { createDatabase } from '@/lib/database/create-database';

describe('start-up', () => {
  it('asks for an update when the database is newer than the app', async () => {
    const connection = await openSqliteConnection();
    await connection.execAsync('PRAGMA user_version = 999');
    renderApp(createTestServices({ database: createDatabase(async () => connection) }));
    expect(await screen.findByText('Dogear needs an update.')).toBeOnTheScreen();
  });

  it('opens on a retry after the database failed to open', async () => {
    const openConnection = jest.fn(openSqliteConnection).mockRejectedValueOnce(new Error('locked'));
    renderApp(createTestServices({ database: createDatabase(openConnection) }));
    await pressButton('Try again');
    expect(await screen.findByText('Add a subject to start.')).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  it('returns to Home after a render error', async () => {
    const services = createTestServices();
    await addSubject(services);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatPercent = jest
      .spyOn(require('@/lib/format'), 'formatPercent')
      .mockImplementation(() => {
        throw new Error('injected failure');
      });
    renderApp(services);
    await screen.findByText('Something went wrong.');
    formatPercent.mockRestore();

    await pressButton('Back to Home');

    expect(await screen.findByText('Cell Biology')).toBeOnTheScreen();
  });
});
