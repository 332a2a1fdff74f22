import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// A tiny llama model in GGUF, for proving the protocol and nothing else. Its weights are seeded
// noise, except that each token's output row is the embedding of the token that it follows. So it
// answers every prompt with TOY_ANSWER, and continues ENDLESS until its window is full.

export const TOY_ANSWER = 'one two three four five six seven eight nine ten';
export const ENDLESS = '~';
export const TOY_WINDOW = 8192;

const WIDTH = 64;
const ALIGNMENT = 32;
const TYPES = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };

const bytesOf = typed => Buffer.from(typed.buffer);
const uint32 = value => bytesOf(Uint32Array.of(value));
const uint64 = value => bytesOf(BigUint64Array.of(BigInt(value)));
const string = text => Buffer.concat([uint64(Buffer.byteLength(text)), Buffer.from(text)]);
const ENCODERS = {
    uint32,
    int32: uint32,
    string,
    float32: value => bytesOf(Float32Array.of(value)),
};

const setting = ([key, type, value]) => [
    string(key),
    Array.isArray(value)
        ? [uint32(TYPES.array), uint32(TYPES[type]), uint64(value.length)]
        : uint32(TYPES[type]),
    [value].flat().map(ENCODERS[type]),
];

const byteToken = byte => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`;

const toyModel = () => {
    let state = 1;
    const noise = (length, size) =>
        Array.from(
            { length },
            () => ((state = (state * 48_271) % 2_147_483_647) / 2 ** 30 - 1) * size,
        );

    const words = TOY_ANSWER.split(' ').map(word => `▁${word}`);
    const vocabulary = [
        ['<unk>', 'unknown'],
        ['<s>', 'control'],
        ['</s>', 'control'],
        ...Array.from({ length: 256 }, (unused, byte) => [byteToken(byte), 'byte']),
        ...['▁', ...words].map(word => [word, 'normal']),
    ];
    const tokens = vocabulary.map(([token]) => token);
    const endless = byteToken(ENDLESS.charCodeAt(0));
    const chain = ['<unk>', ...words, '</s>'];
    const vectors = new Map([...chain, endless].map(token => [token, noise(WIDTH, 2)]));
    const before = token => (token === endless ? token : chain[chain.indexOf(token) - 1]);

    const norm = name => [name, [WIDTH], Array(WIDTH).fill(1)];
    const square = name => [`blk.0.${name}`, [WIDTH, WIDTH], noise(WIDTH * WIDTH, 0.01)];
    const perToken = (name, rowOf) => [name, [WIDTH, tokens.length], tokens.flatMap(rowOf)];
    const tensors = [
        perToken('token_embd', token => vectors.get(token) ?? vectors.get('<unk>')),
        perToken('output', token => vectors.get(before(token)) ?? noise(WIDTH, 0.01)),
        ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map(norm),
        ...['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map(
            square,
        ),
    ];
    const settings = [
        ['general.architecture', 'string', 'llama'],
        ['llama.context_length', 'uint32', TOY_WINDOW],
        ['llama.embedding_length', 'uint32', WIDTH],
        ['llama.feed_forward_length', 'uint32', WIDTH],
        ['llama.block_count', 'uint32', 1],
        ['llama.attention.head_count', 'uint32', 1],
        ['llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
        ['tokenizer.ggml.model', 'string', 'llama'],
        ['tokenizer.ggml.tokens', 'string', tokens],
        ['tokenizer.ggml.token_type', 'int32', vocabulary.map(([, type]) => TOKEN_TYPES[type])],
    ];

    // Every tensor is a whole number of alignments long, so only the header needs padding.
    let offset = 0;
    const places = tensors.map(([name, shape, values]) => {
        const place = [
            string(`${name}.weight`),
            uint32(shape.length),
            shape.map(uint64),
            uint32(0),
            uint64(offset),
        ];
        offset += values.length * Float32Array.BYTES_PER_ELEMENT;
        return place;
    });
    const counts = [tensors.length, settings.length].map(uint64);
    const header = Buffer.concat(
        [Buffer.from('GGUF'), uint32(3), counts, settings.map(setting), places].flat(Infinity),
    );
    return Buffer.concat([
        Buffer.concat([header], Math.ceil(header.length / ALIGNMENT) * ALIGNMENT),
        ...tensors.map(([, , values]) => bytesOf(Float32Array.from(values))),
    ]);
};

const [, script, file] = process.argv;
if (script === fileURLToPath(import.meta.url) && file) {
    writeFileSync(file, toyModel());
}
