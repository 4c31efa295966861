import { range } from 'es-toolkit';

import { buildWaveform, WAVEFORM_LENGTH } from './waveform';

/** Random access to a file, so that it is never read whole. */
export interface ByteSource {
  byteCount: number;
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface AudioMeasurement {
  durationSeconds: number;
  waveform: number[] | null;
}

interface Chunk {
  offset: number;
  byteCount: number;
}

interface PcmFormat {
  channelCount: number;
  sampleRate: number;
  sampleByteCount: number;
  isFloat: boolean;
  isLittleEndian: boolean;
}

const FILE_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const MAX_CHUNK_COUNT = 64;
/** Covers the fields that are read from a `fmt ` or `COMM` chunk. */
const FORMAT_LENGTH = 26;
/** An `SSND` chunk starts with an offset and a block size. */
const AIFF_SOUND_HEADER_LENGTH = 8;
const WINDOW_FRAME_COUNT = 2048;
const WAV_ENCODINGS = { integer: 1, float: 3, extensible: 0xfffe };

/** Pads with zeros past the end of the file, so that a truncated header cannot throw. */
async function readView(
  source: ByteSource,
  offset: number,
  length: number
): Promise<DataView> {
  const bytes = new Uint8Array(length);
  bytes.set(await source.readBytes(offset, length));
  return new DataView(bytes.buffer);
}

function readTag(view: DataView, offset: number): string {
  return String.fromCharCode(...new Uint8Array(view.buffer, offset, 4));
}

async function readChunks(
  source: ByteSource,
  isLittleEndian: boolean
): Promise<Map<string, Chunk>> {
  const chunkByTag = new Map<string, Chunk>();
  let headerOffset = FILE_HEADER_LENGTH;
  for (
    let index = 0;
    index < MAX_CHUNK_COUNT && headerOffset + CHUNK_HEADER_LENGTH <= source.byteCount;
    index++
  ) {
    const header = await readView(source, headerOffset, CHUNK_HEADER_LENGTH);
    const offset = headerOffset + CHUNK_HEADER_LENGTH;
    const byteCount = Math.min(
      header.getUint32(4, isLittleEndian),
      source.byteCount - offset
    );
    chunkByTag.set(readTag(header, 0), { offset, byteCount });
    headerOffset = offset + byteCount + (byteCount % 2);
  }
  return chunkByTag;
}

function parseWavFormat(view: DataView): PcmFormat | null {
  const isExtensible = view.getUint16(0, true) === WAV_ENCODINGS.extensible;
  const encoding = view.getUint16(isExtensible ? 24 : 0, true);
  if (encoding !== WAV_ENCODINGS.integer && encoding !== WAV_ENCODINGS.float) {
    return null;
  }
  return {
    channelCount: view.getUint16(2, true),
    sampleRate: view.getUint32(4, true),
    sampleByteCount: Math.ceil(view.getUint16(14, true) / 8),
    isFloat: encoding === WAV_ENCODINGS.float,
    isLittleEndian: true,
  };
}

function parseAiffFormat(view: DataView, isAifc: boolean): PcmFormat | null {
  const encoding = isAifc ? readTag(view, 18).toLowerCase() : 'none';
  if (!['none', 'twos', 'sowt', 'fl32'].includes(encoding)) {
    return null;
  }
  return {
    channelCount: view.getUint16(0),
    // An 80-bit float: an exponent biased by 16383, then the mantissa's upper 32 bits.
    sampleRate: view.getUint32(10) * 2 ** (view.getUint16(8) - 16383 - 31),
    sampleByteCount: Math.ceil(view.getUint16(6) / 8),
    isFloat: encoding === 'fl32',
    isLittleEndian: encoding === 'sowt',
  };
}

/** Returns a value from -1 to 1. Of an integer sample, only the upper 16 bits are read. */
function readSample(view: DataView, offset: number, format: PcmFormat): number {
  const { sampleByteCount, isFloat, isLittleEndian } = format;
  if (isFloat) {
    return sampleByteCount === 8
      ? view.getFloat64(offset, isLittleEndian)
      : view.getFloat32(offset, isLittleEndian);
  }
  if (sampleByteCount === 1) {
    // 8-bit samples are unsigned in WAV and signed in AIFF.
    return (isLittleEndian ? view.getUint8(offset) - 128 : view.getInt8(offset)) / 128;
  }
  const upperOffset = isLittleEndian ? offset + sampleByteCount - 2 : offset;
  return view.getInt16(upperOffset, isLittleEndian) / 32768;
}

async function measureSamples(
  source: ByteSource,
  samples: Chunk,
  format: PcmFormat
): Promise<AudioMeasurement | null> {
  const frameByteCount = format.channelCount * format.sampleByteCount;
  const frameCount = Math.floor(samples.byteCount / frameByteCount);
  const durationSeconds = frameCount / format.sampleRate;
  const hasValidSampleSize = !format.isFloat || format.sampleByteCount >= 4;
  if (!Number.isFinite(durationSeconds) || durationSeconds <= 0 || !hasValidSampleSize) {
    return null;
  }

  const levels: number[] = [];
  for (const index of range(WAVEFORM_LENGTH)) {
    const firstFrame = Math.floor((index * frameCount) / WAVEFORM_LENGTH);
    const windowLength =
      Math.min(WINDOW_FRAME_COUNT, frameCount - firstFrame) * frameByteCount;
    const view = await readView(
      source,
      samples.offset + firstFrame * frameByteCount,
      windowLength
    );
    const amplitudes = range(0, windowLength, frameByteCount).map((offset) =>
      Math.abs(readSample(view, offset, format))
    );
    levels.push(Math.max(...amplitudes));
  }
  return { durationSeconds, waveform: buildWaveform(levels) };
}

/** Measures an uncompressed WAV or AIFF file. Resolves to `null` for any other content. */
export async function measurePcmAudio(
  source: ByteSource
): Promise<AudioMeasurement | null> {
  const formType = readTag(await readView(source, 0, FILE_HEADER_LENGTH), 8);
  if (!['WAVE', 'AIFF', 'AIFC'].includes(formType)) {
    return null;
  }
  const isWav = formType === 'WAVE';
  const chunkByTag = await readChunks(source, isWav);
  const formatChunk = chunkByTag.get(isWav ? 'fmt ' : 'COMM');
  const soundChunk = chunkByTag.get(isWav ? 'data' : 'SSND');
  if (!formatChunk || !soundChunk) {
    return null;
  }

  const formatView = await readView(source, formatChunk.offset, FORMAT_LENGTH);
  const format = isWav
    ? parseWavFormat(formatView)
    : parseAiffFormat(formatView, formType === 'AIFC');
  const headerLength = isWav ? 0 : AIFF_SOUND_HEADER_LENGTH;
  const samples = {
    offset: soundChunk.offset + headerLength,
    byteCount: soundChunk.byteCount - headerLength,
  };
  return format && measureSamples(source, samples, format);
}
