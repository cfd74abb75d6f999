import { screen } from '@testing-library/react-native';
import { createTestServices } from '@test/create-test-services';
import { pressButton, renderApp, restartApp } from '@test/render-app';

describe('Onboarding', () => {
  it('leads through three cards to the Subject Editor', async () => {
    renderApp(createTestServices(), { hasCompletedOnboarding: false });
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Create first subject');
    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('acceptance 1: a fresh install reaches an empty Home', async () => {
    renderApp(createTestServices(), { hasCompletedOnboarding: false });
    await pressButton('Skip');
    expect(await screen.findByText('Add a subject to start.')).toBeOnTheScreen();
  });

  it('does not return after a restart', async () => {
    const services = createTestServices();
    renderApp(services, { hasCompletedOnboarding: false });
    await pressButton('Skip');
    restartApp(services);
    expect(await screen.findByText('Add a subject to start.')).toBeOnTheScreen();
  });
});
