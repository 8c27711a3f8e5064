import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { revokeApple } from './apple-revocation';

const ENDPOINT = 'https://identitytoolkit.test/v2/accounts:revokeToken';
const connection = {
  auth: {
    config: { apiScheme: 'https', apiHost: 'identitytoolkit.test', apiKey: 'the-key' },
    currentUser: { getIdToken: async () => 'the-id-token' },
  },
};
const service = setupServer();

beforeAll(() => service.listen({ onUnhandledRequest: 'error' }));
afterAll(() => service.close());

test('the authorization code is sent as Identity Toolkit documents RevokeTokenRequest', async () => {
  const received = [];
  service.use(
    http.post(ENDPOINT, async ({ request }) => {
      received.push([
        new URL(request.url).search,
        request.headers.get('X-Ios-Bundle-Identifier'),
        await request.json(),
      ]);
      return HttpResponse.json({});
    }),
  );
  await revokeApple(connection, 'the-code', 'org.example.highground');
  expect(received).toEqual([
    [
      '?key=the-key',
      'org.example.highground',
      { providerId: 'apple.com', tokenType: 'CODE', token: 'the-code', idToken: 'the-id-token' },
    ],
  ]);
});

test('a refusal is not taken for success', async () => {
  service.use(
    http.post(ENDPOINT, () =>
      HttpResponse.json({ error: { code: 400, message: 'INVALID_IDP_RESPONSE' } }, { status: 400 }),
    ),
  );
  await expect(revokeApple(connection, 'an-expired-code', 'org.example.highground')).rejects.toMatchObject({
    code: 'apple-not-revoked',
  });
});
