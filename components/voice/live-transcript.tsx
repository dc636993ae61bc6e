import { useRef } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { Text } from '@/components/ui/text';
import { fonts, type TextVariant } from '@/constants/theme';

import type { Transcript } from './recording';

type LiveTranscriptProps = Pick<ViewProps, 'style'> & {
  transcript: Transcript;
  placeholder: string;
  variant?: TextVariant;
};

/** What has been heard so far, scrolled to its end. Words that may still change are muted. */
export function LiveTranscript({
  transcript: { finalText, interimText },
  placeholder,
  variant = 'title',
  style,
}: LiveTranscriptProps) {
  const scrollView = useRef<ScrollView>(null);
  const isEmpty = !finalText && !interimText;
  const textStyle = variant === 'title' && styles.large;

  return (
    <ScrollView
      ref={scrollView}
      style={style}
      onContentSizeChange={() => isEmpty || scrollView.current?.scrollToEnd()}
    >
      <Text testID="live-transcript" variant={variant} style={textStyle}>
        {finalText}
        {finalText && interimText ? ' ' : ''}
        <Text variant={variant} color="textSecondary" style={textStyle}>
          {isEmpty ? placeholder : interimText}
        </Text>
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  large: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 34 },
});
