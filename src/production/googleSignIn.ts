import * as Application from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';

import type { SocialSignIn } from '@/lib/dependencies';

/** Runs the authorization code flow with PKCE, which needs no client secret. */
async function requestGoogleIdToken(clientId: string): Promise<string | null> {
  const redirectUri = `${Application.applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google authorization failed with error ${result.error?.code}`);
  }
  if (result.type !== 'success') {
    return null;
  }

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery
  );
  if (!idToken) {
    throw new Error(`Google's token response for clientId ${clientId} has no id_token`);
  }
  return idToken;
}

/** Returns `null` when this platform has no OAuth client id, which hides the button. */
export function createGoogleSignIn(): SocialSignIn | null {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  return clientId ? { requestGoogleIdToken: () => requestGoogleIdToken(clientId) } : null;
}
