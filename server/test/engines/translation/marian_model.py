"""Generates a tiny Marian model that the real fxtranslate library runs."""

import io
import string
import struct

import numpy as np
import sentencepiece

from tablemate.engines.translation.firefox_models import get_firefox_directory

WIDTH = 16
FLOAT32_TYPE, INT8_TYPE = 0x404, 0x101
CONFIGURATION = (
    f"dim-emb: {WIDTH}\ntransformer-heads: 1\nenc-depth: 1\ndec-depth: 1\n"
    f"transformer-dim-ffn: {WIDTH}\n"
)


def write_model(model_directory, pair_name, output_letter, has_split_vocabulary=False):
    """Write a model that emits `output_letter` twice per source token, and return its directory."""
    vocabulary = create_vocabulary()
    processor = sentencepiece.SentencePieceProcessor(model_proto=vocabulary)
    tensors = create_tensors(processor.vocab_size(), has_split_vocabulary)
    tensors["decoder_ff_logit_out_b"][0, processor.piece_to_id(output_letter)] = 1
    pair_directory = get_firefox_directory(model_directory) / pair_name
    pair_directory.mkdir(parents=True)
    (pair_directory / "model.test.intgemm.alphas.bin").write_bytes(serialize_model(tensors))
    for file_type in ("srcvocab", "trgvocab") if has_split_vocabulary else ("vocab",):
        (pair_directory / f"{file_type}.test.spm").write_bytes(vocabulary)
    return pair_directory


def create_vocabulary():
    output = io.BytesIO()
    sentencepiece.SentencePieceTrainer.train(
        sentence_iterator=iter(string.ascii_lowercase),
        model_writer=output,
        vocab_size=29,
        eos_id=0,
        unk_id=1,
        bos_id=-1,
        minloglevel=2,
    )
    return output.getvalue()


def create_tensors(vocabulary_size, has_split_vocabulary):
    shape = (vocabulary_size, WIDTH)
    # In a float32 model, fxtranslate mistakes a two-dimensional encoder embedding for a projection.
    split_embeddings = {"encoder_Wemb": (1, *shape), "decoder_Wemb": shape}
    shapes = split_embeddings if has_split_vocabulary else {"Wemb": shape}
    shapes["decoder_ff_logit_out_b"] = (1, vocabulary_size)
    sublayers = {
        "encoder_l1_self": (["q", "k", "v", "o"], "Wo"),
        "encoder_l1_ffn": (["1", "2"], "ffn"),
        "decoder_l1_rnn": (["", "f"], "ffn"),
        "decoder_l1_context": (["q", "k", "v", "o"], "Wo"),
        "decoder_l1_ffn": (["1", "2"], "ffn"),
    }
    for prefix, (projections, normalization) in sublayers.items():
        for projection in projections:
            shapes[f"{prefix}_W{projection}"] = (WIDTH, WIDTH)
            shapes[f"{prefix}_b{projection}"] = (1, WIDTH)
        for parameter in ("scale", "bias"):
            shapes[f"{prefix}_{normalization}_ln_{parameter}"] = (1, WIDTH)
    return {name: np.zeros(shape, "<f4") for name, shape in shapes.items()}


def serialize_model(tensors):
    tensors = tensors | {"special:model.yml": np.frombuffer(CONFIGURATION.encode(), np.int8)}
    headers = names = shapes = data = b""
    for name, tensor in tensors.items():
        tensor_type = INT8_TYPE if tensor.dtype == np.int8 else FLOAT32_TYPE
        headers += struct.pack("<4Q", len(name) + 1, tensor_type, tensor.ndim, tensor.nbytes)
        names += name.encode() + b"\0"
        shapes += struct.pack(f"<{tensor.ndim}i", *tensor.shape)
        data += tensor.tobytes()
    version, padding_size = 1, 0
    prefix = struct.pack("<2Q", version, len(tensors))
    return prefix + headers + names + shapes + struct.pack("<Q", padding_size) + data
