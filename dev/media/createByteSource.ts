import type { ByteSource } from '@couplet/domain';

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
