import { type CameraController, VisionCamera } from 'react-native-vision-camera';

/** On iOS's scale from 0 to 1, whose end lies past infinity. Anything nearer is the windscreen. */
const NEAREST_ROAD_POSITION = 0.65;
const USUAL_ROAD_POSITION = 0.8;

/** Focuses on the middle of the picture and stays there. Exposure goes on following the light. */
export async function lockFocus(controller: CameraController): Promise<void> {
  const { supportsFocusMetering, supportsFocusLocking } = controller.device;
  // A lens with a fixed focus has nothing to hunt with.
  if (!supportsFocusMetering) return;
  await controller.focusTo(VisionCamera.createNormalizedMeteringPoint(0.5, 0.5), {
    modes: ['AF'],
    adaptiveness: 'locked',
    autoResetAfter: null,
  });
  // Only iOS tells where the lens has stopped, and lets it be moved.
  if (supportsFocusLocking && controller.lensPosition < NEAREST_ROAD_POSITION)
    await controller.setFocusLocked(USUAL_ROAD_POSITION);
}
