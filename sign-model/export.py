"""Writes the networks as .tflite files that take uint8 RGB and give float32."""

from collections.abc import Callable

import keras
import tensorflow as tf
from tensorflow.python.framework.convert_to_constants import convert_variables_to_constants_v2

from contract import CROP_SIZE, FRAME_HEIGHT, FRAME_WIDTH
from networks import frame_stem, standardize


def export_finder(finder: keras.Model) -> bytes:
    return _convert(
        lambda frame: finder(frame_stem(frame), training=False), FRAME_HEIGHT, FRAME_WIDTH
    )


def export_reader(reader: keras.Model) -> bytes:
    def read(crop: tf.Tensor) -> tf.Tensor:
        return tf.nn.softmax(reader(standardize(tf.cast(crop, tf.float32)), training=False))

    return _convert(read, CROP_SIZE, CROP_SIZE)


def _convert(network: Callable[[tf.Tensor], tf.Tensor], height: int, width: int) -> bytes:
    """Weights are stored as float16 and run as float32, which is faster than int8 in wasm."""
    graph = tf.function(network, autograph=False)
    concrete = graph.get_concrete_function(tf.TensorSpec((1, height, width, 3), tf.uint8))
    frozen = convert_variables_to_constants_v2(concrete)
    converter = tf.lite.TFLiteConverter.from_concrete_functions([frozen])
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return converter.convert()
