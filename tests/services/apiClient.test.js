import { createTestEnvironment } from '../support/createTestEnvironment';

it('gives the transport a 10-second timeout', async () => {
  const { services, server } = createTestEnvironment();

  await services.api.getJson('/range');

  expect(server.requests[0].timeout).toBe(10_000);
});

it('encodes path parameters', async () => {
  const { services, server } = createTestEnvironment();
  const pathParameters = { id: 'a/b?c' };

  await Promise.allSettled([services.api.getJson('/sectors/{id}/manifest', { pathParameters })]);

  expect(server.requests[0].url).toBe('/sectors/a%2Fb%3Fc/manifest');
});
