import {
  AUDIO_SIGNATURE_LENGTH,
  deriveMediaName,
  detectAudioMime,
  MAX_BYTE_COUNT_BY_KIND,
  measurePcmAudio,
  type AudioMeasurement,
  type ByteSource,
  type MediaFile,
  type MediaKind,
} from '@couplet/domain';
import { TimeoutError } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { i18n } from '@/lib/i18n';
import { formatByteCount } from '@/lib/media';
import type { Session } from '@/lib/session';

import { getLocalUri, getMediaFileName, removeLocalCopy } from './localMedia';
import { probeDurationSeconds } from './nativeAudio';

const MAX_IMAGE_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.85;
/** Some Android providers report audio files as generic binary data. */
const AUDIO_PICKER_TYPES = ['audio/*', 'application/octet-stream'];

export type ImportResult =
  | { status: 'imported'; file: MediaFile }
  | { status: 'cancelled' }
  /** `message` is in the user's words. */
  | { status: 'refused'; message: string };

function refuseFile(
  reason: 'empty' | 'unsupportedAudio' | 'unplayable' | 'unreadableImage'
): ImportResult {
  return { status: 'refused', message: i18n.t(`import.${reason}`, { ns: 'media' }) };
}

/** Returns `null` for an acceptable size. */
function checkByteCount(kind: MediaKind, byteCount: number): ImportResult | null {
  const limit = MAX_BYTE_COUNT_BY_KIND[kind];
  if (byteCount > limit) {
    const message = i18n.t(`import.tooLarge.${kind}`, {
      ns: 'media',
      size: formatByteCount(byteCount),
      limit: formatByteCount(limit),
    });
    return { status: 'refused', message };
  }
  return byteCount === 0 ? refuseFile('empty') : null;
}

/** Uncompressed audio is measured here, so that AIFF is accepted where the phone cannot play it. */
async function measureAudio(
  uri: string,
  source: ByteSource
): Promise<AudioMeasurement | null> {
  const pcmMeasurement = await measurePcmAudio(source);
  if (pcmMeasurement) {
    return pcmMeasurement;
  }
  try {
    const durationSeconds = await probeDurationSeconds(uri);
    return durationSeconds === null ? null : { durationSeconds, waveform: null };
  } catch (error) {
    if (error instanceof TimeoutError) {
      return null;
    }
    throw error;
  }
}

/** Validates a picked file and moves it among the account's media. */
export async function importAudio(
  session: Session,
  picked: { uri: string; name: string }
): Promise<ImportResult> {
  const { localFiles } = session.dependencies;
  const { byteCount, readBytes } = await localFiles.openFile(picked.uri);
  const sizeRefusal = checkByteCount('audio', byteCount);
  if (sizeRefusal) {
    return sizeRefusal;
  }
  const mime = detectAudioMime(await readBytes(0, AUDIO_SIGNATURE_LENGTH), picked.name);
  if (!mime) {
    return refuseFile('unsupportedAudio');
  }

  const identity = { id: randomUUID(), mime };
  await localFiles.moveFile(picked.uri, getMediaFileName(session, identity));
  const uri = await getLocalUri(session, identity);
  const measurement = uri && (await measureAudio(uri, await localFiles.openFile(uri)));
  if (!measurement) {
    await removeLocalCopy(session, identity);
    return refuseFile('unplayable');
  }
  const name =
    deriveMediaName(picked.name) || i18n.t('defaultName.audio', { ns: 'media' });
  return {
    status: 'imported',
    file: {
      ...identity,
      ...measurement,
      name,
      byteCount,
      origin: 'imported',
      aspectRatio: null,
    },
  };
}

/** Encoding the decoded pixels drops all metadata, the location included, and converts HEIC. */
async function encodeImage(
  { uri, width, height }: ImagePickerAsset,
  format: SaveFormat
): Promise<ImageResult | null> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    if (Math.max(width, height) > MAX_IMAGE_EDGE_PIXELS) {
      context.resize(
        width > height
          ? { width: MAX_IMAGE_EDGE_PIXELS }
          : { height: MAX_IMAGE_EDGE_PIXELS }
      );
    }
    image = await context.renderAsync();
    return await image.saveAsync({ format, compress: JPEG_QUALITY });
  } catch (error) {
    console.warn(`image ${uri} could not be decoded`, error);
    return null;
  } finally {
    // Both hold native bitmaps, which otherwise stay allocated until a garbage collection.
    context.release();
    image?.release();
  }
}

async function importImage(
  session: Session,
  picked: ImagePickerAsset
): Promise<ImportResult> {
  const { localFiles } = session.dependencies;
  const sizeRefusal = checkByteCount(
    'image',
    (await localFiles.openFile(picked.uri)).byteCount
  );
  if (sizeRefusal) {
    return sizeRefusal;
  }
  const isPng = picked.mimeType === 'image/png';
  const image = await encodeImage(picked, isPng ? SaveFormat.PNG : SaveFormat.JPEG);
  if (!image) {
    return refuseFile('unreadableImage');
  }

  const file: MediaFile = {
    id: randomUUID(),
    name: i18n.t('defaultName.image', { ns: 'media' }),
    mime: isPng ? 'image/png' : 'image/jpeg',
    byteCount: (await localFiles.openFile(image.uri)).byteCount,
    origin: 'imported',
    durationSeconds: null,
    waveform: null,
    aspectRatio: image.width / image.height,
  };
  const encodedSizeRefusal = checkByteCount('image', file.byteCount);
  if (encodedSizeRefusal) {
    return encodedSizeRefusal;
  }
  await localFiles.moveFile(image.uri, getMediaFileName(session, file));
  return { status: 'imported', file };
}

export async function pickAudio(session: Session): Promise<ImportResult> {
  const { assets } = await getDocumentAsync({ type: AUDIO_PICKER_TYPES, base64: false });
  return assets?.[0] ? importAudio(session, assets[0]) : { status: 'cancelled' };
}

export async function pickImage(session: Session): Promise<ImportResult> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  return assets?.[0] ? importImage(session, assets[0]) : { status: 'cancelled' };
}
