import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Opacity, Target, type ThemeColor } from '@/constants/theme';

import { Control, type ControlProps } from './control';
import { Icon } from './icon';
import type { IconName } from './icon-set';

/** A 44-point target with no background of its own. */
export function BareButton(props: ControlProps & { children: ReactNode }): ReactElement {
  return <Control {...props} pressedOpacity={Opacity.pressedCard} style={styles.target} />;
}

type Props = ControlProps & { icon: IconName; size?: number; themeColor?: ThemeColor };

export function IconButton({ icon, size, themeColor, ...target }: Props): ReactElement {
  return (
    <BareButton {...target}>
      <Icon name={icon} size={size} themeColor={themeColor} />
    </BareButton>
  );
}

const styles = StyleSheet.create({
  target: { width: Target.min, height: Target.min, alignItems: 'center', justifyContent: 'center' },
});
