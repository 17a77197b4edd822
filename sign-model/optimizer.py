"""Muon, which these small networks learn from in fewer steps than from Adam."""

from collections.abc import Callable

import keras
import tensorflow as tf


class KernelMuon(keras.optimizers.Muon):
    """Keras applies Muon to matrices alone. A convolution's kernel is one too, once flattened."""

    def __init__(self, model: keras.Model, rate: Callable[[tf.Tensor], tf.Tensor]) -> None:
        super().__init__(rate, weight_decay=0.02, adam_weight_decay=None, adam_lr_ratio=1.0)
        self._last_kernel = model.layers[-1].kernel.path

    def _should_use_adamw(self, variable: keras.Variable) -> bool:
        path = variable.path
        return len(variable.shape) < 2 or "depthwise" in path or path == self._last_kernel

    def zeropower_via_newtonschulz5(self, x: tf.Tensor, steps: int) -> tf.Tensor:
        return tf.reshape(super().zeropower_via_newtonschulz5(_flat(x), steps), x.shape)

    def lr_adjust(self, x: tf.Tensor) -> tf.Tensor:
        return tf.reshape(super().lr_adjust(_flat(x)), x.shape)


def _flat(kernel: tf.Tensor) -> tf.Tensor:
    return tf.reshape(kernel, (-1, kernel.shape[-1]))
