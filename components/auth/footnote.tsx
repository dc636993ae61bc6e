import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fontScaleLimits } from '@/constants/theme';

export function Footnote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
