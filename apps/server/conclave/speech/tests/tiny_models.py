"""Writes models with random weights, which the real engines load and run in milliseconds."""

import io
import struct

import numpy as np
import sentencepiece

WIDTH = 32
WHISPER_VOCABULARY_SIZE = 51_865
WHISPER_TEXT_TOKEN_COUNT = 50_257
MARIAN_FLOAT32, MARIAN_INT8, MARIAN_QUANTISED = 0x404, 0x101, 0x4101


def generate_weights(shape):
    return np.random.default_rng(1).normal(0, 0.5, shape).astype(np.float32).tobytes()


def list_whisper_block_tensors(block, attention_names):
    layers = {"mlp_ln": (WIDTH,), "mlp.0": (4 * WIDTH, WIDTH), "mlp.2": (WIDTH, 4 * WIDTH)}
    for name in attention_names:
        layers[f"{name}_ln"] = (WIDTH,)
        layers |= {f"{name}.{part}": (WIDTH, WIDTH) for part in ("query", "key", "value", "out")}
    weights = {f"{block}.{name}.weight": shape for name, shape in layers.items()}
    biases = {f"{block}.{name}.bias": layers[name][:1] for name in layers if "key" not in name}
    return weights | biases


def write_whisper_model(path):
    tensors = {
        "encoder.positional_embedding": (1500, WIDTH),
        "encoder.conv1.weight": (WIDTH, 80, 3),
        "encoder.conv2.weight": (WIDTH, WIDTH, 3),
        **{f"encoder.conv{index}.bias": (WIDTH, 1) for index in (1, 2)},
        **{f"encoder.ln_post.{name}": (WIDTH,) for name in ("weight", "bias")},
        **list_whisper_block_tensors("encoder.blocks.0", ["attn"]),
        "decoder.positional_embedding": (448, WIDTH),
        "decoder.token_embedding.weight": (WHISPER_VOCABULARY_SIZE, WIDTH),
        **{f"decoder.ln.{name}": (WIDTH,) for name in ("weight", "bias")},
        **list_whisper_block_tensors("decoder.blocks.0", ["attn", "cross_attn"]),
    }
    dimensions = (WHISPER_VOCABULARY_SIZE, 1500, WIDTH, 1, 1, 448, WIDTH, 1, 1, 80, 1)
    with path.open("wb") as file:
        file.write(b"lmgg" + struct.pack("<11i", *dimensions))
        file.write(struct.pack("<2i", 80, 201) + np.full((80, 201), 0.01, np.float32).tobytes())
        file.write(struct.pack("<i", WHISPER_TEXT_TOKEN_COUNT))
        for token in [b" ", *(b" w%d" % index for index in range(1, WHISPER_TEXT_TOKEN_COUNT))]:
            file.write(struct.pack("<i", len(token)) + token)
        for name, shape in tensors.items():
            is_half_precision = name.endswith("weight") and len(shape) > 1
            header = (len(shape), len(name), is_half_precision, *reversed(shape))
            file.write(struct.pack(f"<{len(header)}i", *header) + name.encode())
            weights = np.frombuffer(generate_weights(shape), np.float32)
            file.write(weights.astype(np.float16 if is_half_precision else np.float32).tobytes())


def create_vocabulary(word):
    """Returns a SentencePiece model whose 100 pieces are `word` followed by a number."""
    model = io.BytesIO()
    sentencepiece.SentencePieceTrainer.train(
        sentence_iterator=iter([f"{word}{index}" for index in range(98)]),
        model_writer=model,
        model_type="word",
        vocab_size=100,
        character_coverage=1,
        eos_id=0,
        unk_id=1,
        bos_id=-1,
        minloglevel=2,
    )
    return model.getvalue()


def create_marian_model():
    config = f"dim-emb: {WIDTH}\nenc-depth: 0\ndec-depth: 0\ntransformer-heads: 1\n\0".encode()
    scale = struct.pack("<f", 127)
    embeddings = np.random.default_rng(1).bytes(100 * WIDTH) + scale
    items = [
        (b"Wemb\0", MARIAN_QUANTISED, (100, WIDTH), embeddings),
        (b"none_QuantMultA\0", MARIAN_FLOAT32, (1, 1), scale),
        (b"decoder_ff_logit_out_b\0", MARIAN_FLOAT32, (1, 100), generate_weights((1, 100))),
        (b"special:model.yml\0", MARIAN_INT8, (1, len(config)), config),
    ]
    return b"".join(
        [
            struct.pack("<2Q", 1, len(items)),
            *(struct.pack("<4Q", len(name), dtype, 2, len(data)) for name, dtype, _, data in items),
            *(name for name, *_ in items),
            *(struct.pack("<2i", *shape) for _, _, shape, _ in items),
            struct.pack("<Q", 0),
            *(data for *_, data in items),
        ]
    )
