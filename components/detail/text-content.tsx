import { StyleSheet, Text as NativeText, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { fonts, spacing, type ColorName } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { openLink } from '@/lib/reading/open-link';
import { makeStyles } from '@/lib/theme/make-styles';

type TextContentProps = { paragraphs: Schemas['Paragraph'][]; color?: ColorName };

export function TextContent({ paragraphs, color }: TextContentProps) {
  return (
    <View style={styles.paragraphs}>
      {paragraphs.map((paragraph, index) => (
        <Text
          key={index}
          selectable
          color={color}
          style={[styles.paragraph, paragraph.is_right_to_left && styles.rightToLeft]}
        >
          {paragraph.spans.map((span, spanIndex) => (
            <Span key={spanIndex} {...span} />
          ))}
        </Text>
      ))}
    </View>
  );
}

function Span({ text, url, is_bold, is_italic }: Schemas['Span']) {
  const spanStyles = useSpanStyles();
  return (
    <NativeText
      role={url ? 'link' : undefined}
      onPress={url ? () => openLink(url) : undefined}
      style={[is_bold && spanStyles.bold, is_italic && spanStyles.italic, !!url && spanStyles.link]}
    >
      {text}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.lg },
  paragraph: { lineHeight: 22 },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});

const useSpanStyles = makeStyles(({ colors }) => ({
  bold: { fontFamily: fonts.semibold },
  italic: { fontStyle: 'italic' },
  link: { color: colors.link, textDecorationLine: 'underline' },
}));
