import { pressControl, renderApp } from '@test/renderApp';

const mockRenderError = new Error('ProfileScreen failed to render.');

jest.mock('@/screens/profile/ProfileScreen', () => ({
  ProfileScreen() {
    throw mockRenderError;
  },
}));

test('a render error is reported with the id of the signed-in user', async () => {
  const { api, services } = await renderApp();
  jest.spyOn(console, 'error').mockImplementation();

  await pressControl(/Profile$/, 'tab');

  expect(services.crashReporter).toMatchObject({
    userId: api.account.id,
    reportedErrors: [mockRenderError],
  });
});
