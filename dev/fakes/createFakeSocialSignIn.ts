import type { SocialSignIn } from '@/lib/dependencies';

/** The Auth emulator accepts unsigned JSON claims in place of a Google ID token. */
export function createFakeSocialSignIn(email = 'robin.vale@example.com'): SocialSignIn {
  const claims = { sub: email, email, email_verified: true, name: 'Robin Vale' };
  return { requestGoogleIdToken: async () => JSON.stringify(claims) };
}
