import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createChatCompletionsModel } from './languageModel';
import { createS3ObjectStorage } from './media';

const storageBucketUrl = defineString('STORAGE_BUCKET_URL');
const storageRegion = defineString('STORAGE_REGION', { default: 'us-east-1' });
const storageAccessKeyId = defineString('STORAGE_ACCESS_KEY_ID');
const storageSecretAccessKey = defineSecret('STORAGE_SECRET_ACCESS_KEY');
const languageModelBaseUrl = defineString('LANGUAGE_MODEL_BASE_URL');
const languageModelName = defineString('LANGUAGE_MODEL_NAME');
const languageModelApiKey = defineSecret('LANGUAGE_MODEL_API_KEY');

initializeApp();
setGlobalOptions({ secrets: [storageSecretAccessKey] });

// Firebase deploys each key of the module's exports as a function of that name.
module.exports = createFunctions({
  objectStorage: createS3ObjectStorage(() => ({
    bucketUrl: storageBucketUrl.value(),
    region: storageRegion.value(),
    accessKeyId: storageAccessKeyId.value(),
    secretAccessKey: storageSecretAccessKey.value(),
  })),
  languageModel: createChatCompletionsModel(() => ({
    baseUrl: languageModelBaseUrl.value(),
    modelName: languageModelName.value(),
    apiKey: languageModelApiKey.value(),
  })),
  languageModelSecrets: [languageModelApiKey],
});
