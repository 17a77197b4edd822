import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Page } from '@/components/page';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { useNotices } from '@/hooks/use-notices';

import { CREDITS } from './credits';
import { DOCUMENTS, LIBRARIES, type Licensed } from './licences';
import { SettingsGroup } from './settings-group';
import { PressableRow } from './settings-row';

const NO_TEXT = ['This package names its licence, but includes no text of it.'];

function Prose({ paragraphs }: { paragraphs: string[] }): ReactElement {
  return (
    <View style={styles.prose}>
      {paragraphs.map((paragraph, index) => (
        <ThemedText key={index} selectable type="subheadline">
          {paragraph}
        </ThemedText>
      ))}
    </View>
  );
}

function LicenceRow({ name, licence, paragraphs }: Licensed): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <PressableRow
        label={name}
        detail={licence}
        aria-expanded={open}
        onPress={() => setOpen(!open)}>
        <Icon name={open ? 'minus' : 'plus'} size={18} themeColor="textSecondary" />
      </PressableRow>
      {open && <Prose paragraphs={paragraphs.length > 0 ? paragraphs : NO_TEXT} />}
    </View>
  );
}

export function NoticesScreen(): ReactElement {
  const notices = useNotices();
  return (
    <Page title="Third-party notices" onBack={() => router.dismissTo('/settings')}>
      <ScrollView contentContainerStyle={styles.content}>
        {CREDITS.map(({ title, paragraphs, links }) => (
          <SettingsGroup key={title} title={title}>
            <Prose paragraphs={paragraphs} />
            {links.map(({ label, url }) => (
              <PressableRow
                key={url}
                role="link"
                label={label}
                detail={url.replace('https://', '')}
                onPress={() =>
                  Linking.openURL(url).catch(notices.failure('The link did not open'))
                }>
                <Icon name="forward" size={18} themeColor="textSecondary" />
              </PressableRow>
            ))}
          </SettingsGroup>
        ))}
        <SettingsGroup title="Licence texts">
          {DOCUMENTS.map((document) => (
            <LicenceRow key={document.name} {...document} />
          ))}
        </SettingsGroup>
        <SettingsGroup title="Libraries">
          {LIBRARIES.map((library) => (
            <LicenceRow key={library.name} {...library} />
          ))}
        </SettingsGroup>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.four, padding: Spacing.three },
  prose: { gap: Spacing.two, padding: Spacing.three },
});
