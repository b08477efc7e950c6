const ALIGNMENT = 32;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8 };
const ARRAY_TYPE = 9;
const FLOAT32_TENSOR_TYPE = 0;

type ValueType = keyof typeof VALUE_TYPES;
type Value = number | string;

export type MetadataEntry = [key: string, type: ValueType, value: Value | Value[]];
export type Tensor = [name: string, shape: number[], getWeight: (index: number) => number];

const encodeUint32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);

function encodeValue(type: ValueType, value: Value): Buffer {
  if (typeof value === 'string') {
    return Buffer.concat([encodeUint64(Buffer.byteLength(value)), Buffer.from(value)]);
  }
  if (type === 'bool') return Buffer.of(value);
  return type === 'float32' ? Buffer.from(Float32Array.of(value).buffer) : encodeUint32(value);
}

function encodeEntry([key, type, value]: MetadataEntry): Buffer {
  const typeId = encodeUint32(VALUE_TYPES[type]);
  const body = Array.isArray(value)
    ? [encodeUint32(ARRAY_TYPE), typeId, encodeUint64(value.length)].concat(
        value.map((item) => Buffer.from(encodeValue(type, item))),
      )
    : [typeId, encodeValue(type, value)];
  return Buffer.concat([encodeValue('string', key), Buffer.concat(body)]);
}

function padToAlignment(buffer: Buffer): Buffer {
  return Buffer.concat([buffer], Math.ceil(buffer.length / ALIGNMENT) * ALIGNMENT);
}

/** Encodes a GGUF version 3 file with float32 tensors. */
export function encodeGguf(metadata: MetadataEntry[], tensors: Tensor[]): Buffer {
  const header: Buffer[] = [
    Buffer.from('GGUF'),
    encodeUint32(3),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
    ...metadata.map(encodeEntry),
  ];
  const data: Buffer[] = [];
  let dataOffset = 0;

  for (const [name, shape, getWeight] of tensors) {
    const length = shape.reduce((product, size) => product * size);
    const weights = Float32Array.from({ length }, (_, index) => getWeight(index));
    const block = padToAlignment(Buffer.from(weights.buffer));
    header.push(
      encodeValue('string', name),
      encodeUint32(shape.length),
      ...shape.map(encodeUint64),
    );
    header.push(encodeUint32(FLOAT32_TENSOR_TYPE), encodeUint64(dataOffset));
    data.push(block);
    dataOffset += block.length;
  }
  return Buffer.concat([padToAlignment(Buffer.concat(header)), ...data]);
}
