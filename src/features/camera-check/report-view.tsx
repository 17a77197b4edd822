import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { DetailsButton } from '@/components/error-details';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { Page } from '@/components/page';
import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing, type ThemeColor } from '@/constants/theme';
import { StoredPicture } from '@/features/playback/stored-picture';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { CopyButton } from './copy-button';
import { type ReportLine, summaryOf, type Verdict } from './report';

const MARKS: Record<Verdict, { icon: IconName; color: ThemeColor; spoken: string }> = {
  good: { icon: 'success', color: 'greenText', spoken: 'Good' },
  poor: { icon: 'warning', color: 'warningText', spoken: 'Needs a look' },
  untested: { icon: 'minus', color: 'textSecondary', spoken: 'Not tested' },
};

type Props = { lines: ReportLine[]; text: string; onBack(): void; onDone(): void };

export function ReportView({ lines, text, onBack, onDone }: Props): ReactElement {
  const theme = useTheme();
  const summary = summaryOf(lines);
  useAnnouncement(summary);
  return (
    <Page title="Test result" onBack={onBack}>
      <ScrollView contentContainerStyle={styles.content}>
        <ThemedText type="title2">{summary}</ThemedText>
        <View role="list" style={[styles.card, { backgroundColor: theme.backgroundElement }]}>
          {lines.map((line, index) => (
            <View
              key={line.subject}
              role="listitem"
              style={[styles.line, index > 0 && styles.divided, { borderColor: theme.border }]}>
              <Line {...line} />
            </View>
          ))}
        </View>
        <ThemedText type="footnote" themeColor="textSecondary">
          The test’s videos are deleted. A copy of the result holds no picture and no position.
        </ThemedText>
        <CopyButton text={text} />
        <Button label="Done" onPress={onDone} />
      </ScrollView>
    </Page>
  );
}

function Line({
  subject,
  verdict,
  figures,
  meaning,
  cause,
  picturePath,
}: ReportLine): ReactElement {
  const { icon, color, spoken } = MARKS[verdict];
  return (
    <>
      <View accessible role="img" aria-label={spoken}>
        <Icon name={icon} themeColor={color} />
      </View>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <ThemedText type="headline">{subject}</ThemedText>
          <ThemedText tabular type="subheadline" style={styles.figures}>
            {figures}
          </ThemedText>
        </View>
        <ThemedText type="subheadline" themeColor="textSecondary">
          {meaning}
        </ThemedText>
        <DetailsButton cause={cause} />
        {picturePath && (
          <StoredPicture whole path={picturePath} icon="film" style={styles.picture} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.three, padding: Spacing.three, paddingTop: Spacing.two },
  card: { borderRadius: Radius.card, paddingHorizontal: Spacing.three },
  line: {
    flexDirection: 'row',
    gap: Spacing.two + Spacing.one,
    paddingVertical: Spacing.two + Spacing.one,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  texts: { flex: 1, gap: Spacing.half },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: Spacing.three,
  },
  figures: { flexShrink: 1 },
  picture: {
    height: 240,
    marginTop: Spacing.two,
    borderRadius: Radius.control,
  },
});
