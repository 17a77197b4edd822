import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';

export function applyLaunchOptions(_core: Core, _recording: Recording): void {}
