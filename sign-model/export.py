"""Writes the networks as .tflite files that take uint8 RGB and give float32."""

from collections.abc import Callable

import keras
import tensorflow as tf
from tensorflow.lite.python import schema_py_generated as schema
from tensorflow.lite.tools import flatbuffer_utils
from tensorflow.python.framework.convert_to_constants import convert_variables_to_constants_v2

from contract import CLASS_COUNT, CROP_SIZE, FINDER_AREAS
from networks import rows_stem, standardize


def export_finder(finder: keras.Model) -> dict[str, bytes]:
    """The same weights for each area, as the phone's runtime cannot resize an input."""

    def find(rows: tf.Tensor) -> tf.Tensor:
        return finder(rows_stem(rows), training=False)

    return {
        name: _convert(find, height // 2, width // 4, 12)
        for name, (width, height) in FINDER_AREAS.items()
    }


def export_reader(reader: keras.Model) -> dict[str, bytes]:
    def read(crop: tf.Tensor) -> tf.Tensor:
        outputs = reader(standardize(tf.cast(crop, tf.float32)), training=False)
        return tf.concat([tf.nn.softmax(outputs[:, :CLASS_COUNT]), outputs[:, CLASS_COUNT:]], 1)

    return {"reader": _convert(read, CROP_SIZE, CROP_SIZE, 3)}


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
