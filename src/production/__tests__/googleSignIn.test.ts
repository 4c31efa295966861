import * as WebBrowser from 'expo-web-browser';

import { createGoogleSignIn } from '../googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.couplet.mobile' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const openAuthSession = jest.mocked(WebBrowser.openAuthSessionAsync);

/** Answers as Google does: with a redirect that repeats the request's `state`. */
function mockRedirect(query: string): void {
  openAuthSession.mockImplementation(async (authorizationUrl, redirectUri) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?state=${state}&${query}` };
  });
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
});

afterEach(() => jest.restoreAllMocks());

test('is absent without a client id', () => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = '';

  expect(createGoogleSignIn()).toBeNull();
});

test('exchanges the code and its PKCE verifier for an ID token', async () => {
  mockRedirect('code=code-1');
  const fetchToken = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({ access_token: 'access-1', id_token: 'id-1' }));

  const idToken = await createGoogleSignIn()?.requestGoogleIdToken();

  expect(idToken).toBe('id-1');
  const body = new URLSearchParams(String(fetchToken.mock.calls[0]?.[1]?.body));
  expect(Object.fromEntries(body)).toMatchObject({
    client_id: 'ios-client',
    code: 'code-1',
    code_verifier: expect.stringMatching(/^.{43,}$/),
    redirect_uri: 'app.couplet.mobile:/oauthredirect',
  });
});

test('treats a declined consent as a cancellation', async () => {
  mockRedirect('error=access_denied');

  await expect(createGoogleSignIn()?.requestGoogleIdToken()).resolves.toBeNull();
});

test('rejects with any other authorization error', async () => {
  mockRedirect('error=invalid_request');

  await expect(createGoogleSignIn()?.requestGoogleIdToken()).rejects.toThrow(
    'invalid_request'
  );
});
