import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PANEL_PADDING } from '@/components/ui/panel';
import { lightTheme, radii, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { buildHtmlDocument } from '@/lib/reading/html-document';
import { openLink } from '@/lib/reading/open-link';
import { useServices } from '@/lib/services/context';
import { useTheme } from '@/lib/theme/use-theme';

/** The view cannot learn that its document is shorter than itself, so it starts low and grows. */
const INITIAL_HEIGHT = 120;
/** Past this, the view scrolls by itself instead of allocating a larger native layer. */
const MAX_HEIGHT = 30_000;

type HtmlContentProps = { content: Schemas['HtmlContent']; allowsRemoteImages: boolean };

export function HtmlContent({ content, allowsRemoteImages }: HtmlContentProps) {
  const { t } = useTranslation('detail');
  const { HtmlView } = useServices();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const theme = useTheme();
  const [contentHeight, setContentHeight] = useState(INITIAL_HEIGHT);

  // An email's own colours were chosen for a light page, and only there is their contrast certain.
  const { colors } = content.has_own_colors ? lightTheme : theme;
  const html = useMemo(
    () => buildHtmlDocument({ fragment: content.html, colors, fontScale, allowsRemoteImages }),
    [content.html, colors, fontScale, allowsRemoteImages],
  );

  return (
    <View style={content.has_own_colors && [styles.page, { backgroundColor: colors.surface }]}>
      <HtmlView
        html={html}
        height={contentHeight > MAX_HEIGHT ? windowHeight * 0.7 : contentHeight}
        label={t('body.label')}
        onContentHeight={(height) => setContentHeight(Math.ceil(height))}
        onLinkPress={openLink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    marginHorizontal: spacing.xs - PANEL_PADDING,
    padding: PANEL_PADDING - spacing.xs,
    borderRadius: radii.icon,
  },
});
