import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/progress-bar';
import { ThemedText } from '@/components/themed-text';

export function percentOf(progress: number): number {
  return Math.floor(progress * 100);
}

export function ExportProgress({ progress }: { progress: number }): ReactElement {
  const percent = percentOf(progress);
  return (
    <ProgressBar label="Export progress" percent={percent}>
      <ThemedText type="title1" tabular>
        {percent}%
      </ThemedText>
    </ProgressBar>
  );
}
