"""Writes the networks as .tflite files that take uint8 RGB and give float32."""

from collections.abc import Callable

import keras
import tensorflow as tf
from tensorflow.lite.python import schema_py_generated as schema
from tensorflow.lite.tools import flatbuffer_utils
from tensorflow.python.framework.convert_to_constants import convert_variables_to_constants_v2

from contract import BAND_HEIGHT, CROP_SIZE, FRAME_WIDTH
from networks import rows_stem, standardize


def export_finder(finder: keras.Model) -> bytes:
    return _convert(
        lambda rows: finder(rows_stem(rows), training=False), BAND_HEIGHT // 2, FRAME_WIDTH // 4, 12
    )


def export_reader(reader: keras.Model) -> bytes:
    def read(crop: tf.Tensor) -> tf.Tensor:
        return tf.nn.softmax(reader(standardize(tf.cast(crop, tf.float32)), training=False))

    return _convert(read, CROP_SIZE, CROP_SIZE, 3)


def _convert(network: Callable[[tf.Tensor], tf.Tensor], *shape: int) -> bytes:
    """Weights are stored as float16 and run as float32, which is faster than int8 in wasm."""
    graph = tf.function(network, autograph=False)
    concrete = graph.get_concrete_function(tf.TensorSpec((1, *shape), tf.uint8))
    frozen = convert_variables_to_constants_v2(concrete)
    converter = tf.lite.TFLiteConverter.from_concrete_functions([frozen])
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return _dequantize_pixels(converter.convert())


def _dequantize_pixels(flatbuffer: bytes) -> bytes:
    """Swaps the CAST of the pixels for a DEQUANTIZE by 1, which is the same but vectorized."""
    model = flatbuffer_utils.read_model_from_bytearray(bytearray(flatbuffer))
    for code in model.operatorCodes:
        if code.builtinCode == schema.BuiltinOperator.CAST:
            code.builtinCode = code.deprecatedBuiltinCode = schema.BuiltinOperator.DEQUANTIZE
    for tensor in model.subgraphs[0].tensors:
        if tensor.type == schema.TensorType.UINT8:
            tensor.quantization = schema.QuantizationParametersT()
            tensor.quantization.scale, tensor.quantization.zeroPoint = [1.0], [0]
    return flatbuffer_utils.convert_object_to_bytearray(model)
