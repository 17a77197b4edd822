import type { Core } from '@/features/core';

export async function startGuidance(_core: Core): Promise<object> {
  return {};
}
