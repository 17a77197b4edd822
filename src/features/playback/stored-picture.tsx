import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { Overlay } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { useFileUri } from './use-file-uri';

type Props = {
  path: string;
  /** Stands in when there is no such file. */
  icon: IconName;
  /** All of it, on black and at full resolution, for zooming. */
  whole?: boolean;
  /** Told its width over its height, once it is loaded. */
  onAspect?(aspect: number): void;
  style: StyleProp<ViewStyle>;
};

/** A thumbnail or a snapshot. The control around it carries the label. */
export function StoredPicture({ path, icon, whole, onAspect, style }: Props): ReactElement {
  const { backgroundSelected } = useTheme();
  const { data: uri, isError } = useFileUri(path);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: whole && uri ? Overlay.black : backgroundSelected },
        style,
      ]}>
      {(isError || !path) && <Icon name={icon} themeColor="textSecondary" />}
      {uri && (
        <Image
          testID={`picture ${path}`}
          source={{ uri }}
          alt=""
          contentFit={whole ? 'contain' : 'cover'}
          allowDownscaling={!whole}
          // A copy in the image cache would outlive the clip's deletion.
          cachePolicy="memory"
          onLoad={onAspect && (({ source }) => onAspect(source.width / source.height))}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
