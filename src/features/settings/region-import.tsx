import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Failure } from '@/components/failure';
import { MessageCard } from '@/components/message-card';
import { ProgressBar } from '@/components/progress-bar';
import { ThemedText } from '@/components/themed-text';
import { useSettings } from '@/features/preferences/use-settings';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { readRegionAddress } from '@/features/regions/region-link';
import { costWarning, regionFacts } from '@/features/regions/region-text';
import type { Import } from '@/features/regions/regions';
import { useRegions } from '@/features/regions/use-regions';
import { useObservable } from '@/hooks/use-observable';

const STEPS = { fetching: 'Getting the region', unpacking: 'Installing the region' };

type Content = { title: string; text?: string; children: ReactElement };

/** One dialog from a link's question to the end: iOS drops a second that opens as the first closes. */
export function RegionImport(): ReactElement | null {
  const { importing, dismiss, install } = useRegions();
  const settings = useSettings();
  const state = useObservable(importing);
  const recording = useObservable(useRecordingService().busy);
  const { address } = useLocalSearchParams<{ address?: string }>();

  const forgetLink = (): void => router.setParams({ address: undefined });
  const onClose = state ? dismiss : forgetLink;
  const close = (label: string): ReactElement => (
    <Button compact look="secondary" label={label} onPress={onClose} />
  );

  /** A link only ever asks: anyone can print a QR code. */
  function questionOf(link: string): Content {
    const { url, problem } = readRegionAddress(link);
    if (url === undefined) {
      return {
        title: 'This link does not lead to a region',
        text: problem,
        children: close('Close'),
      };
    }
    const download = (): void => {
      void install({ url });
      forgetLink();
    };
    return {
      title: 'Download a region?',
      text: `It comes from ${new URL(url).host}. Go on only if that is your computer, or a source that you trust.`,
      children: (
        <>
          <Button compact label="Download" onPress={download} />
          {close('Cancel')}
        </>
      ),
    };
  }

  function contentOf(now: Import): Content {
    switch (now.step) {
      case 'asking': {
        const { manifest, replaces } = now.offer;
        const warning = costWarning(now.offer, settings);
        const verb = replaces ? 'Replace' : 'Install';
        const old = replaces ? `\nInstalled now: ${regionFacts(replaces)}` : '';
        return {
          title: `${verb} ${manifest.name}?`,
          text: `${regionFacts(manifest)}\n${manifest.credit}${old}`,
          children: (
            <>
              {warning && <MessageCard tone="warning" text={warning} />}
              <Button compact label={verb} onPress={() => now.answer(true)} />
              {close('Cancel')}
            </>
          ),
        };
      }
      case 'installed':
        return { title: `${now.manifest.name} is installed`, children: close('Done') };
      case 'failed':
        return {
          title: 'The region was not installed',
          children: (
            <>
              <Failure what="Nothing has changed" error={now.error} />
              {close('Close')}
            </>
          ),
        };
      default: {
        const percent = Math.floor((now.share ?? 0) * 100);
        return {
          title: STEPS[now.step],
          children: (
            <>
              <ProgressBar label={STEPS[now.step]} percent={percent}>
                <ThemedText type="title1" tabular>
                  {now.share === null ? '…' : `${percent}%`}
                </ThemedText>
              </ProgressBar>
              {close('Cancel')}
            </>
          ),
        };
      }
    }
  }

  const content = state ? contentOf(state) : address && !recording && questionOf(String(address));
  return content ? <Dialog {...content} onClose={onClose} /> : null;
}
