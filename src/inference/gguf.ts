import type { LocalModelFamily } from '@/domain/local-model';

const MAGIC = 0x46554747;
const SUPPORTED_VERSIONS = [2, 3];
const STRING_TYPE = 8;
const ARRAY_TYPE = 9;

/** Indexed by GGUF value type. Strings and arrays have no fixed size. */
const VALUE_BYTE_COUNTS = [1, 1, 2, 2, 4, 4, 4, 1, undefined, undefined, 8, 8, 8];

/** The chat architectures that the bundled llama.cpp can load. */
const FAMILY_ARCHITECTURES: [LocalModelFamily, RegExp][] = [
  ['qwen', /^qwen(2|3|35)?(vl)?(moe|next)?$/],
  ['gemma', /^gemma(2|3|3n|4)?$/],
  ['lfm', /^lfm2(moe)?$/],
];

export const PROJECTOR_ARCHITECTURE = 'clip';

export interface GgufHeader {
  architecture: string;
  /** The `general.*` string values, by their full key. */
  metadata: Map<string, string>;
  /** A file that is no longer than this lacks tensor data. 0 when `bytes` ends before it is known. */
  lastTensorOffset: number;
}

/** Reads little-endian values in sequence, and throws a RangeError past the end. */
class ByteReader {
  offset = 0;
  private readonly view: DataView;

  constructor(private readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  readUint32(): number {
    this.offset += 4;
    return this.view.getUint32(this.offset - 4, true);
  }

  readUint64(): number {
    return this.readUint32() + this.readUint32() * 2 ** 32;
  }

  readString(): string {
    const byteCount = this.readUint64();
    this.skipBytes(byteCount);
    return new TextDecoder().decode(this.bytes.subarray(this.offset - byteCount, this.offset));
  }

  skipBytes(byteCount: number): void {
    this.offset += byteCount;
    if (this.offset > this.bytes.length)
      throw new RangeError(`offset ${this.offset} is past the end`);
  }

  skipValues(type: number, count: number): void {
    const byteCount = VALUE_BYTE_COUNTS[type];
    if (byteCount) return this.skipBytes(byteCount * count);
    if (type !== STRING_TYPE) throw new RangeError(`unknown GGUF value type ${type}`);
    for (let index = 0; index < count; index++) this.skipBytes(this.readUint64());
  }
}

function readMetadataEntry(reader: ByteReader, metadata: Map<string, string>): void {
  const key = reader.readString();
  const type = reader.readUint32();
  if (type === STRING_TYPE && key.startsWith('general.')) metadata.set(key, reader.readString());
  else if (type === ARRAY_TYPE) reader.skipValues(reader.readUint32(), reader.readUint64());
  else reader.skipValues(type, 1);
}

function readLastTensorOffset(reader: ByteReader, tensorCount: number): number {
  let maxDataOffset = 0;
  for (let index = 0; index < tensorCount; index++) {
    reader.skipValues(STRING_TYPE, 1);
    const dimensionCount = reader.readUint32();
    // One uint64 for each dimension, then the uint32 element type.
    reader.skipBytes(dimensionCount * 8 + 4);
    maxDataOffset = Math.max(maxDataOffset, reader.readUint64());
  }
  return reader.offset + maxDataOffset;
}

/** Parses as much of the header as `bytes` holds. Returns null when it is not a GGUF file. */
export function parseGgufHeader(bytes: Uint8Array): GgufHeader | null {
  const reader = new ByteReader(bytes);
  const metadata = new Map<string, string>();
  let lastTensorOffset = 0;

  try {
    if (reader.readUint32() !== MAGIC) return null;
    if (!SUPPORTED_VERSIONS.includes(reader.readUint32())) return null;
    const tensorCount = reader.readUint64();
    const entryCount = reader.readUint64();
    for (let index = 0; index < entryCount; index++) readMetadataEntry(reader, metadata);
    lastTensorOffset = readLastTensorOffset(reader, tensorCount);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }

  const architecture = metadata.get('general.architecture');
  return architecture ? { architecture, metadata, lastTensorOffset } : null;
}

export function findFamily(architecture: string): LocalModelFamily | undefined {
  return FAMILY_ARCHITECTURES.find(([, pattern]) => pattern.test(architecture))?.[0];
}
