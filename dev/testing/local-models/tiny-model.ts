import { encodeGguf, type MetadataEntry, type Tensor } from './gguf-writer';

const WIDTH = 64;
const HEAD_COUNT = 2;
const SQUARE = [WIDTH, WIDTH];
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, userDefined: 4, byte: 6 };
const DEFAULT_WORDS = 'alpha bravo charlie delta echo foxtrot golf hotel india juliet'.split(' ');

/** ChatML with Qwen's thought block, and Gemma's demand for alternating roles. */
const CHAT_TEMPLATE = `{%- for message in messages %}
{%- if message.role == 'user' and not loop.first and messages[loop.index0 - 1].role == 'user' %}
{{- raise_exception('Conversation roles must alternate') }}
{%- endif %}
{{- '<|im_start|>' + message.role + '\\n' }}
{%- if message.reasoning_content %}{{- '<think>\\n' + message.reasoning_content + '\\n</think>\\n\\n' }}{%- endif %}
{{- message.content + '<|im_end|>\\n' }}
{%- endfor %}
{%- if add_generation_prompt %}
{{- '<|im_start|>assistant\\n' }}
{%- if enable_thinking %}{{- '<think>\\n' }}{%- endif %}
{%- endif %}`;

export interface TinyModelOptions {
  architecture?: string;
  /** The only words that the model can say. */
  words?: string[];
  extraMetadata?: MetadataEntry[];
}

const getOne = (): number => 1;

/** A linear congruential generator, so that every run has the same weights. */
function createWeightGenerator(): () => number {
  let state = 1;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32 - 0.5;
}

/** A one-block model with random weights, about 250 KB. Only the `qwen3` architecture loads. */
export function createTinyModel(options: TinyModelOptions = {}): Buffer {
  const { architecture = 'qwen3', words = DEFAULT_WORDS, extraMetadata = [] } = options;
  const getRandomWeight = createWeightGenerator();
  const toByteToken = (byte: number) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`;
  const vocabulary: [string, number][] = [
    ['<unk>', TOKEN_TYPES.unknown],
    ['<s>', TOKEN_TYPES.control],
    ['</s>', TOKEN_TYPES.control],
    ['<think>', TOKEN_TYPES.userDefined],
    ['</think>', TOKEN_TYPES.userDefined],
    ...Array.from({ length: 256 }, (_, byte): [string, number] => [
      toByteToken(byte),
      TOKEN_TYPES.byte,
    ]),
    ...words.map((word): [string, number] => [`▁${word}`, TOKEN_TYPES.normal]),
  ];

  // Only the words have non-zero logits, in pairs of opposite sign, so greedy sampling always
  // picks a word and never ends the reply.
  const outputWeights = Array<number>((vocabulary.length - words.length) * WIDTH).fill(0);
  for (let index = 0; index < words.length; index += 2) {
    const row = Array.from({ length: WIDTH }, getRandomWeight);
    outputWeights.push(...row, ...row.map((weight) => -weight));
  }

  return encodeGguf(
    [
      ['general.architecture', 'string', architecture],
      ...extraMetadata,
      [`${architecture}.context_length`, 'uint32', 4096],
      [`${architecture}.embedding_length`, 'uint32', WIDTH],
      [`${architecture}.block_count`, 'uint32', 1],
      [`${architecture}.feed_forward_length`, 'uint32', WIDTH],
      [`${architecture}.attention.head_count`, 'uint32', HEAD_COUNT],
      [`${architecture}.attention.layer_norm_rms_epsilon`, 'float32', 1e-5],
      ['tokenizer.ggml.model', 'string', 'llama'],
      ['tokenizer.ggml.tokens', 'string', vocabulary.map(([text]) => text)],
      ['tokenizer.ggml.scores', 'float32', vocabulary.map(() => 0)],
      ['tokenizer.ggml.token_type', 'int32', vocabulary.map(([, type]) => type)],
      ['tokenizer.chat_template', 'string', CHAT_TEMPLATE],
    ],
    [
      ['token_embd.weight', [WIDTH, vocabulary.length], getRandomWeight],
      ['output.weight', [WIDTH, vocabulary.length], (index) => outputWeights[index]!],
      ...createTensors(['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'], [WIDTH], getOne),
      ...createTensors(['blk.0.attn_q_norm', 'blk.0.attn_k_norm'], [WIDTH / HEAD_COUNT], getOne),
      ...createTensors(
        ['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map(
          (name) => `blk.0.${name}`,
        ),
        SQUARE,
        getRandomWeight,
      ),
    ],
  );
}

/** A random-weight vision projector in Gemma 3's layout, which fits `createTinyModel`. */
export function createTinyProjector(): Buffer {
  const getRandomWeight = createWeightGenerator();
  const [imageSize, patchSize] = [32, 4];

  return encodeGguf(
    [
      ['general.architecture', 'string', 'clip'],
      ['clip.has_vision_encoder', 'bool', 1],
      ['clip.use_gelu', 'bool', 1],
      ['clip.projector_type', 'string', 'gemma3'],
      ['clip.vision.image_size', 'uint32', imageSize],
      ['clip.vision.patch_size', 'uint32', patchSize],
      ['clip.vision.embedding_length', 'uint32', WIDTH],
      ['clip.vision.feed_forward_length', 'uint32', WIDTH],
      ['clip.vision.projection_dim', 'uint32', WIDTH],
      ['clip.vision.block_count', 'uint32', 1],
      ['clip.vision.attention.head_count', 'uint32', HEAD_COUNT],
      ['clip.vision.attention.layer_norm_epsilon', 'float32', 1e-5],
      ['clip.vision.image_mean', 'float32', [0.5, 0.5, 0.5]],
      ['clip.vision.image_std', 'float32', [0.5, 0.5, 0.5]],
    ],
    [
      ['v.patch_embd.weight', [patchSize, patchSize, 3, WIDTH], getRandomWeight],
      ['v.position_embd.weight', [WIDTH, (imageSize / patchSize) ** 2], getRandomWeight],
      ...createTensors(['v.blk.0.ln1', 'v.blk.0.ln2', 'mm.soft_emb_norm'], [WIDTH], getOne),
      ...createTensors(
        ['attn_q', 'attn_k', 'attn_v', 'attn_out', 'ffn_up', 'ffn_down']
          .map((name) => `v.blk.0.${name}`)
          .concat('mm.input_projection'),
        SQUARE,
        getRandomWeight,
      ),
    ],
  );
}

function createTensors(names: string[], shape: number[], getWeight: () => number): Tensor[] {
  return names.map((name) => [`${name}.weight`, shape, getWeight]);
}
