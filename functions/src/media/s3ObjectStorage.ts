import { AwsClient } from 'aws4fetch';

import type { ObjectStorage } from './objectStorage';

export interface S3Config {
  /** The bucket's path-style address, such as `https://storage.example.com/couplet`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** A transfer must start within this time. It can run for longer. */
const URL_LIFETIME_SECONDS = 15 * 60;
const RETRY_COUNT = 3;

/** Keys consist of ids and slashes, so the XML of a listing holds no escaped characters. */
function readXmlValues(xml: string, tagName: string): string[] {
  const matches = xml.matchAll(new RegExp(`<${tagName}>([^<]*)</${tagName}>`, 'g'));
  return [...matches].flatMap(([, value]) => value ?? []);
}

/** A copy can fail after its 200 status was sent, so the body is checked too. */
async function readSuccessBody(response: Response, operation: string): Promise<string> {
  const body = await response.text();
  if (!response.ok || body.includes('<Error>')) {
    throw new Error(`${operation} failed with status ${response.status}: ${body}`);
  }
  return body;
}

/** `getConfig` is called per request, because secrets have no value while functions are defined. */
export function createS3ObjectStorage(getConfig: () => S3Config): ObjectStorage {
  const createClient = (): AwsClient => {
    const { region, accessKeyId, secretAccessKey } = getConfig();
    return new AwsClient({
      service: 's3',
      region,
      accessKeyId,
      secretAccessKey,
      retries: RETRY_COUNT,
    });
  };
  const getBucketUrl = (): string => getConfig().bucketUrl.replace(/\/+$/, '');
  const getObjectUrl = (key: string): string => `${getBucketUrl()}/${key}`;

  const signUrl = async (key: string, init: RequestInit): Promise<string> => {
    const request = await createClient().sign(
      `${getObjectUrl(key)}?X-Amz-Expires=${URL_LIFETIME_SECONDS}`,
      // Without `allHeaders`, the signature omits Content-Type and Content-Length.
      { ...init, aws: { signQuery: true, allHeaders: true } }
    );
    return request.url;
  };

  const listKeys = async (prefix: string, startAfter = ''): Promise<string[]> => {
    const query = new URLSearchParams({
      'list-type': '2',
      prefix,
      'start-after': startAfter,
    });
    const response = await createClient().fetch(`${getBucketUrl()}?${query}`);
    const xml = await readSuccessBody(response, `listing prefix ${prefix}`);
    const keys = readXmlValues(xml, 'Key');
    const isTruncated = readXmlValues(xml, 'IsTruncated').includes('true');
    return isTruncated && keys.length > 0
      ? [...keys, ...(await listKeys(prefix, keys.at(-1)))]
      : keys;
  };

  return {
    listKeys,

    signUpload: async (key, { mime, byteCount }) => {
      const headers = { 'Content-Type': mime };
      const url = await signUrl(key, {
        method: 'PUT',
        headers: { ...headers, 'Content-Length': String(byteCount) },
      });
      return { url, headers };
    },

    signDownload: (key) => signUrl(key, { method: 'GET' }),

    getByteCount: async (key) => {
      const response = await createClient().fetch(getObjectUrl(key), {
        method: 'HEAD',
      });
      if (response.status === 404) {
        return null;
      }
      await readSuccessBody(response, `reading key ${key}`);
      return Number(response.headers.get('Content-Length'));
    },

    copyObject: async (sourceKey, targetKey) => {
      const response = await createClient().fetch(getObjectUrl(targetKey), {
        method: 'PUT',
        headers: { 'X-Amz-Copy-Source': new URL(getObjectUrl(sourceKey)).pathname },
      });
      await readSuccessBody(response, `copying key ${sourceKey} to ${targetKey}`);
    },

    removeObject: async (key) => {
      const response = await createClient().fetch(getObjectUrl(key), {
        method: 'DELETE',
      });
      await readSuccessBody(response, `removing key ${key}`);
    },
  };
}
