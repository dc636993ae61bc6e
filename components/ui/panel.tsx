import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, type Tone } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';
import { useTheme } from '@/lib/theme/use-theme';

export const PANEL_PADDING = 14;

/** A padded, bordered surface. With a `tone` it is tinted and has no visible border. */
export function Panel({ tone, style, ...props }: ViewProps & { tone?: Tone }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tint = tone && {
    backgroundColor: tones[tone].background,
    borderColor: tones[tone].background,
  };
  return <View style={[styles.surface, styles.padded, tint, style]} {...props} />;
}

/** A bordered surface of rows, with a divider between each child and the next. */
export function Group({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.surface, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.inset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  surface: {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: PANEL_PADDING },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: PANEL_PADDING },
}));
