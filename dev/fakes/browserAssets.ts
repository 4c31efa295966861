import { Asset } from 'expo-asset';

export async function fetchAsset(assetModule: number): Promise<Response> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`request to ${uri} failed with status ${response.status}`);
  }
  return response;
}
