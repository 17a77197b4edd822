"""The losses and the training loop."""

import logging
from collections.abc import Callable, Iterator
from itertools import islice

import keras
import numpy as np
import tensorflow as tf

from batches import Samples
from contract import CLASS_COUNT
from finder_samples import BOX, CENTRE, EMPTY
from networks import halved_stem, standardize
from optimizer import KernelMuon
from reader_samples import CLASS, CORRECTION, FRAMED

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


def reader_loss(model: keras.Model, crops: tf.Tensor, targets: tf.Tensor) -> tf.Tensor:
    """Log loss on the class, and L1 on the box's correction."""
    outputs = model(standardize(_recolour(crops)), training=True)
    logits, correction = outputs[:, :CLASS_COUNT], outputs[:, CLASS_COUNT:]
    truth = tf.one_hot(tf.cast(targets[:, CLASS], tf.int32), CLASS_COUNT)
    misread = keras.losses.categorical_crossentropy(truth, logits, True, label_smoothing=0.01)
    misframed = tf.reduce_sum(tf.abs(correction - targets[:, CORRECTION]) * [2, 2, 1, 1], -1)
    return tf.reduce_mean(misread + 0.4 * misframed * targets[:, FRAMED])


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
    count, _, width, _ = images.shape
    gain = tf.random.uniform((count, 1, 1, 1), 0.7, 1.25)
    gains = gain * tf.random.uniform((count, 1, 1, 3), 0.93, 1.07)
    # Spread over a whole row first, as TensorFlow is slow to repeat three values.
    return tf.minimum(images * tf.tile(gains, (1, 1, width, 1)), 255)


def fit(
    model: keras.Model, loss: Loss, batches: Iterator[Samples], steps: int, rates: list[float]
) -> None:
    """The learning rate falls from the first of `rates` to the second."""
    falling = keras.optimizers.schedules.PolynomialDecay(rates[0], steps, rates[1])
    optimizer = KernelMuon(model, falling)

    @tf.function
    def step(images: tf.Tensor, targets: tf.Tensor) -> tf.Tensor:
        with tf.GradientTape() as tape:
            value = loss(model, tf.cast(images, tf.float32), targets)
        optimizer.apply(tape.gradient(value, model.trainable_weights), model.trainable_weights)
        return value

    recent = []
    for index, batch in enumerate(islice(batches, steps), 1):
        recent.append(float(step(*batch)))
        if index % REPORT_EVERY == 0:
            logging.info("step %d of %d: loss %.4f", index, steps, np.mean(recent))
            recent = []
