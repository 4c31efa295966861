/** Android also hands the OAuth redirect to the router. It belongs to expo-auth-session alone. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /^[\w.]+:\/+oauthredirect/.test(path) ? null : path;
}
