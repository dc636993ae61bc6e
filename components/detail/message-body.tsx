import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing, type ColorName } from '@/constants/theme';
import type { BodyContent, MessageBody as Body } from '@/lib/api/threads';

import { HtmlContent } from './html-content';
import { TextContent } from './text-content';

type MessageBodyProps = { body: Body; allowsRemoteImages: boolean };

export function MessageBody({ body, allowsRemoteImages }: MessageBodyProps) {
  const { t } = useTranslation('detail');
  const [isQuoteShown, setIsQuoteShown] = useState(false);

  return (
    <View>
      <Content content={body.content} allowsRemoteImages={allowsRemoteImages} />
      {body.quoted_content && (
        <Touchable
          aria-expanded={isQuoteShown}
          style={[styles.quoteToggle, !isQuoteShown && styles.lastRow]}
          onPress={() => setIsQuoteShown(!isQuoteShown)}
        >
          <Icon name={isQuoteShown ? 'expand-less' : 'more-horiz'} size={20} />
          <Text variant="secondary" color="textSecondary">
            {t(isQuoteShown ? 'body.hideQuoted' : 'body.showQuoted')}
          </Text>
        </Touchable>
      )}
      {body.quoted_content && isQuoteShown && (
        <Content
          content={body.quoted_content}
          color="textSecondary"
          allowsRemoteImages={allowsRemoteImages}
        />
      )}
    </View>
  );
}

type ContentProps = { content: BodyContent; color?: ColorName; allowsRemoteImages: boolean };

function Content({ content, color, allowsRemoteImages }: ContentProps) {
  const { t } = useTranslation('detail');
  if ('html' in content) {
    return <HtmlContent content={content} allowsRemoteImages={allowsRemoteImages} />;
  }
  if (content.paragraphs.length === 0) return <Text color="textSecondary">{t('body.empty')}</Text>;
  return <TextContent paragraphs={content.paragraphs} color={color} />;
}

export function MessageBodySkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton width="35%" />
      <Skeleton />
      <Skeleton />
      <Skeleton width="70%" />
    </View>
  );
}

const styles = StyleSheet.create({
  quoteToggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
  },
  lastRow: { marginBottom: -spacing.sm },
  skeleton: { gap: spacing.md, paddingVertical: spacing.xs },
});
