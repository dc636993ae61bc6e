import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fonts, radii, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

type PlanNoteProps = { icon: IconName; text: string; tone?: Tone };

/** A tinted line that wraps, for a fact that is too long for a Badge. */
export function PlanNote({ icon, text, tone = 'neutral' }: PlanNoteProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.note, { backgroundColor }]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="secondary" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.icon,
  },
  text: { flex: 1, fontFamily: fonts.medium },
});
