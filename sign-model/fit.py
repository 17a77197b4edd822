"""The losses and the training loop."""

import logging
from collections.abc import Callable

import keras
import numpy as np
import tensorflow as tf

from contract import CLASS_COUNT
from finder_samples import BOX, CENTRE, EMPTY
from networks import halved_stem, standardize
from pools import Pool

Loss = Callable[[keras.Model, tf.Tensor, tf.Tensor], tf.Tensor]

REPORT_EVERY = 1000
MOSAIC_SIDE = 4
# Signs are far denser in the patches than on a road, so a false one must cost more than a miss.
INVENTED_COST = 2


def finder_loss(model: keras.Model, patches: tf.Tensor, targets: tf.Tensor) -> tf.Tensor:
    """Log loss, eased on plain background, and L1 on the boxes."""
    if tf.random.uniform(()) < 0.5:
        patches = tf.reverse(patches, [2])
        targets = tf.reverse(targets, [2]) * [1, -1, 1, 1, 1, 1]
    cells = model(_mosaic(halved_stem(_recolour(patches))), training=True)
    targets = _mosaic(targets)
    logit, centre = cells[..., 0], targets[..., CENTRE]
    missed = tf.nn.softplus(-logit)
    invented = INVENTED_COST * tf.sigmoid(logit) * tf.nn.softplus(logit) * targets[..., EMPTY]

    truth = targets[..., BOX]
    error = tf.abs(cells[..., 1:] - truth)
    # A centre's error counts as a share of the sign's size.
    box_error = tf.reduce_sum(error[..., :2] * 2 / tf.exp(truth[..., 2:]) + error[..., 2:], -1)
    total = (missed + 0.8 * box_error) * centre + invented
    return tf.reduce_sum(total) / tf.maximum(tf.reduce_sum(centre), 1)


def reader_loss(model: keras.Model, crops: tf.Tensor, classes: tf.Tensor) -> tf.Tensor:
    logits = model(standardize(_recolour(crops)), training=True)
    truth = tf.one_hot(tf.cast(classes, tf.int32), CLASS_COUNT)
    return tf.reduce_mean(
        keras.losses.categorical_crossentropy(truth, logits, True, label_smoothing=0.02)
    )


def _mosaic(patches: tf.Tensor) -> tf.Tensor:
    """Joins patches into large squares.

    A lone patch is smaller than what the finder takes in, so it would learn to count on the zero
    padding around it and then see signs all over a whole frame.
    """
    _, side, _, channels = patches.shape
    grid = tf.reshape(patches, (-1, MOSAIC_SIDE, MOSAIC_SIDE, side, side, channels))
    joined = MOSAIC_SIDE * side
    return tf.reshape(tf.transpose(grid, (0, 1, 3, 2, 4, 5)), (-1, joined, joined, channels))


def _recolour(images: tf.Tensor) -> tf.Tensor:
    """A cheap change of light, so that no sample is seen twice alike."""
    count = len(images)
    gain = tf.random.uniform((count, 1, 1, 1), 0.7, 1.25)
    return tf.minimum(images * (gain * tf.random.uniform((count, 1, 1, 3), 0.93, 1.07)), 255)


def fit(model: keras.Model, loss: Loss, pool: Pool, steps: int, batch: int, rate: float) -> None:
    warmup = min(200, steps // 10)
    schedule = keras.optimizers.schedules.CosineDecay(
        rate / 20, steps - warmup, alpha=0.01, warmup_target=rate, warmup_steps=warmup
    )
    optimizer = keras.optimizers.AdamW(schedule, weight_decay=0.04)
    optimizer.exclude_from_weight_decay(var_names=["bias", "beta", "gamma"])

    @tf.function
    def step(images: tf.Tensor, targets: tf.Tensor) -> tf.Tensor:
        with tf.GradientTape() as tape:
            value = loss(model, tf.cast(images, tf.float32), targets)
        optimizer.apply(tape.gradient(value, model.trainable_weights), model.trainable_weights)
        return value

    images, targets = pool
    order = np.empty(0, int)
    recent = []
    for index in range(1, steps + 1):
        if len(order) < batch:
            order = np.random.permutation(len(images))
        chosen, order = order[:batch], order[batch:]
        recent.append(float(step(images[chosen], targets[chosen])))
        if index % REPORT_EVERY == 0:
            logging.info("step %d of %d: loss %.4f", index, steps, np.mean(recent))
            recent = []
