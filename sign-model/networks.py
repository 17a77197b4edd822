"""The two networks, and the fixed steps that prepare pixels for each."""

import cv2
import keras
import numpy as np
import tensorflow as tf
from keras import layers

from contract import CELL_VALUES, CLASS_COUNT, CORRECTION_VALUES, CROP_SIZE

LUMA = (0.299, 0.587, 0.114)
# Seven carry values. The eighth is there because runtimes are faster on multiples of four.
STEM_CHANNELS = 8
BLACK_LEVEL = 2 / 255


def halve(image: np.ndarray) -> np.ndarray:
    """All that the finder uses of a picture: its even rows, with pixels averaged in pairs."""
    rows = image[::2]
    return cv2.resize(rows, (rows.shape[1] // 2, len(rows)), interpolation=cv2.INTER_AREA)


def _stem_kernel() -> np.ndarray:
    """Turns 2 x 2 halved pixels into their four brightnesses and their mean colour."""
    kernel = np.zeros((2, 2, 3, STEM_CHANNELS), np.float32)
    for quarter in range(4):
        kernel[quarter // 2, quarter % 2, :, quarter] = LUMA
    kernel[..., 4:7] = np.eye(3) / 4
    return kernel / 255


def _lift_shadows(levels: tf.Tensor) -> tf.Tensor:
    """A fourth root: nearly a logarithm, so a sign looks alike in sun and shade, but faster."""
    return tf.sqrt(tf.sqrt(tf.nn.bias_add(levels, [BLACK_LEVEL] * STEM_CHANNELS)))


def halved_stem(halved: tf.Tensor) -> tf.Tensor:
    """The finder's input."""
    return _lift_shadows(tf.nn.conv2d(halved, _stem_kernel(), 2, "VALID"))


def rows_stem(rows: tf.Tensor) -> tf.Tensor:
    """`halved_stem(halve(image))` from its even rows in uint8, four pixels to a column."""
    fours = tf.cast(rows, tf.float32)
    kernel = (_stem_kernel().repeat(2, axis=1) / 2).reshape(2, 1, 12, STEM_CHANNELS)
    return _lift_shadows(tf.nn.conv2d(fours, kernel, (2, 1), "VALID"))


class ContrastConv(layers.Conv2D):
    """Learns its kernel over brightness, fine detail and colour differences.

    The stem's channels are nearly equal, and a plain kernel is slow to find their differences.
    The change of basis is folded into the weights on export, so it costs nothing.
    """

    BASIS = np.float32(
        [
            [0.25, 0.25, 0.25, 0.25, 0, 0, 0, 0],
            [1, -1, 1, -1, 0, 0, 0, 0],
            [1, 1, -1, -1, 0, 0, 0, 0],
            [1, -1, -1, 1, 0, 0, 0, 0],
            [0, 0, 0, 0, 6, -6, 0, 0],
            [0, 0, 0, 0, 0, -4, 4, 0],
            [-0.5, -0.5, -0.5, -0.5, 0.6, 1.2, 0.2, 0],
            [0] * STEM_CHANNELS,
        ]
    )

    def convolution_op(self, inputs: tf.Tensor, kernel: tf.Tensor) -> tf.Tensor:
        return super().convolution_op(inputs, tf.matmul(self.BASIS.T, kernel))


def standardize(crops: tf.Tensor) -> tf.Tensor:
    """Scales each crop by its middle, where the figures are, whatever the sky behind it does."""
    rim = CROP_SIZE // 4
    middle = crops[:, rim:-rim, rim:-rim]
    mean = tf.reduce_mean(middle, (1, 2, 3), keepdims=True)
    deviation = tf.reduce_mean(tf.abs(middle - mean), (1, 2, 3), keepdims=True)
    return tf.clip_by_value((crops - mean) / (deviation + 2), -5, 5)


def _activate(x: keras.KerasTensor) -> keras.KerasTensor:
    return layers.ReLU()(layers.BatchNormalization(momentum=0.95)(x))


def _conv(x: keras.KerasTensor, filters: int, size: int = 3, stride: int = 1) -> keras.KerasTensor:
    return _activate(layers.Conv2D(filters, size, stride, "same", use_bias=False)(x))


def _separable(x: keras.KerasTensor, filters: int, stride: int = 1) -> keras.KerasTensor:
    return _activate(layers.SeparableConv2D(filters, 3, stride, "same", use_bias=False)(x))


def _merge(fine: keras.KerasTensor, coarse: keras.KerasTensor) -> keras.KerasTensor:
    return layers.Add()([fine, layers.UpSampling2D(interpolation="bilinear")(coarse)])


def build_finder() -> keras.Model:
    features = keras.Input((None, None, STEM_CHANNELS))
    edges = _activate(ContrastConv(16, 2, 2, use_bias=False)(features))
    fine = _separable(_separable(_conv(edges, 24, size=2, stride=2), 24), 24)
    middle = _separable(_separable(fine, 32, stride=2), 32)
    coarse = _separable(_separable(_separable(middle, 48, stride=2), 48), 32)
    middle = _separable(_merge(middle, coarse), 24)
    fine = _separable(_merge(fine, middle), 32)
    rare_sign = keras.initializers.Constant([-4, 0, 0, 0.7, 0.7])
    return keras.Model(features, layers.Conv2D(CELL_VALUES, 1, bias_initializer=rare_sign)(fine))


def build_reader() -> keras.Model:
    crops = keras.Input((CROP_SIZE, CROP_SIZE, 3))
    x = _conv(crops, 24, size=4, stride=2)
    x = _conv(_conv(x, 40, stride=2), 40)
    x = _conv(_conv(x, 64, stride=2), 64)
    x = layers.Flatten()(_conv(x, 96, stride=2))
    x = _activate(layers.Dense(160)(x))
    return keras.Model(crops, layers.Dense(CLASS_COUNT + CORRECTION_VALUES)(x))
