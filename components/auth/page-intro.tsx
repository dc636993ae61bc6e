import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconSquare } from '@/components/ui/icon-square';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';

type PageIntroProps = { icon: IconName; tone: Tone; title: string; message: string };

export function PageIntro({ icon, tone, title, message }: PageIntroProps) {
  return (
    <View style={styles.intro}>
      <IconSquare icon={icon} tone={tone} />
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.md, paddingBottom: spacing.xxl } });
