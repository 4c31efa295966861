export function getUserKeyPrefix(uid: string): string {
  return `users/${uid}/`;
}

export function getProjectKeyPrefix(projectId: string): string {
  return `projects/${projectId}/`;
}

export function getPrivateKey(uid: string, assetId: string): string {
  return getUserKeyPrefix(uid) + assetId;
}

export function getSharedKey(projectId: string, assetId: string): string {
  return getProjectKeyPrefix(projectId) + assetId;
}
