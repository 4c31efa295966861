import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build the asset is inside the app, so this needs no connection. */
export async function openAssetFile(assetModule: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) {
    throw new Error(`asset ${name} has no localUri after downloadAsync`);
  }
  return new File(localUri);
}

export async function readAssetText(assetModule: number): Promise<string> {
  return (await openAssetFile(assetModule)).text();
}
