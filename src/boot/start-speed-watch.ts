import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';

export async function startSpeedWatch(_core: Core, _recording: Recording): Promise<object> {
  return {};
}
