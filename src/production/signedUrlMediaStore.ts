import {
  completeMediaUploadCallable,
  createMediaDownloadUrlCallable,
  createMediaUploadUrlCallable,
  removePrivateMediaCallable,
  type CallableContract,
} from '@couplet/domain';

import { callFunction, type FirebaseConnection } from '@/lib/firebase';
import type { LocalFiles, MediaStore } from '@/lib/media';

export type FunctionCaller = <Request, Response>(
  contract: CallableContract<Request, Response>,
  request: NoInfer<Request>
) => Promise<Response>;

export function createCurrentUserCaller(firebase: FirebaseConnection): FunctionCaller {
  return async (contract, request) => {
    await firebase.auth.authStateReady();
    const uid = firebase.auth.currentUser?.uid;
    if (uid === undefined) {
      throw new Error(`${contract.name} requires a signed-in user`);
    }
    return callFunction({ uid, firebase }, contract, request);
  };
}

/** Transfers files directly to and from object storage, through URLs that the server signs. */
export function createSignedUrlMediaStore(
  callServer: FunctionCaller,
  { uploadFile }: Pick<LocalFiles, 'uploadFile'>
): MediaStore {
  return {
    put: async (localUri, { id: assetId, projectId, mime, byteCount, ...options }) => {
      const target = await callServer(createMediaUploadUrlCallable, {
        projectId,
        assetId,
        mime,
        byteCount,
      });
      await uploadFile(localUri, target, options);
      if (projectId !== null) {
        await callServer(completeMediaUploadCallable, { projectId, assetId });
      }
      return { id: assetId, path: target.path };
    },

    getUrl: async (assetId, projectId) => {
      const { url } = await callServer(createMediaDownloadUrlCallable, {
        projectId,
        assetId,
      });
      return url;
    },

    remove: async (assetId) => {
      await callServer(removePrivateMediaCallable, { assetId });
    },
  };
}
