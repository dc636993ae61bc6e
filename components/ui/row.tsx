import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Icon, type IconName } from './icon';
import { IconSquare } from './icon-square';
import { PANEL_PADDING } from './panel';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export type RowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Limits the title and the subtitle, each. By default they wrap. */
  numberOfLines?: number;
  /** Drawn in a square tinted with `tone`, unless large text needs the room. Use `leading` for anything else. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Removes the side padding, for a row in a Sheet or a Panel. */
  isFlush?: boolean;
};

export function Row({
  title,
  subtitle,
  titleColor,
  numberOfLines,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  isFlush,
  style,
  ...props
}: RowProps) {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isFlush && styles.flush, style];
  const content = (
    <>
      {icon ? !isLargeText && <IconSquare icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} />}
    </>
  );

  if (!props.onPress) {
    return (
      <View style={rowStyle} testID={props.testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable style={rowStyle} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: spacing.md,
  },
  flush: { paddingHorizontal: 0, paddingVertical: 7 },
  text: { flex: 1 },
});
