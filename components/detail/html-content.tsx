import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PANEL_PADDING } from '@/components/ui/panel';
import { lightTheme, radii, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { buildHtmlDocument } from '@/lib/reading/html-document';
import { openLink } from '@/lib/reading/open-link';
import { useServices } from '@/lib/services/context';
import { useTheme } from '@/lib/theme/use-theme';

import { useHtmlLayout } from './use-html-layout';

type HtmlContentProps = { content: Schemas['HtmlContent']; allowsRemoteImages: boolean };

export function HtmlContent({ content, allowsRemoteImages }: HtmlContentProps) {
  const { fontScale } = useWindowDimensions();
  const theme = useTheme();

  // An email's own colours were chosen for a light page, and only there is their contrast certain.
  const { colors } = content.has_own_colors ? lightTheme : theme;
  const html = useMemo(
    () => buildHtmlDocument({ fragment: content.html, colors, fontScale, allowsRemoteImages }),
    [content.html, colors, fontScale, allowsRemoteImages],
  );

  return (
    <View style={content.has_own_colors && [styles.page, { backgroundColor: colors.surface }]}>
      {/* Each document is measured anew. */}
      <HtmlDocument key={`${colors.surface}/${fontScale}/${allowsRemoteImages}`} html={html} />
    </View>
  );
}

function HtmlDocument({ html }: { html: string }) {
  const { t } = useTranslation('detail');
  const { HtmlView } = useServices();
  const layout = useHtmlLayout();
  return <HtmlView html={html} label={t('body.label')} onLinkPress={openLink} {...layout} />;
}

const styles = StyleSheet.create({
  page: {
    marginHorizontal: spacing.xs - PANEL_PADDING,
    padding: PANEL_PADDING - spacing.xs,
    borderRadius: radii.icon,
  },
});
