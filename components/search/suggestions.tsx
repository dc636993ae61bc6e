import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fontScaleLimits, sizes, spacing } from '@/constants/theme';
import { clearRecentSearches, useRecentSearchesStore } from '@/lib/stores/recent-searches-store';

const EXAMPLES = [
  { name: 'flight', icon: 'flight-takeoff', tone: 'primary' },
  { name: 'bill', icon: 'receipt-long', tone: 'success' },
  { name: 'tracking', icon: 'local-shipping', tone: 'warning' },
] as const;

/** `syntax` is what the server parses, in any language of the app. */
const FILTERS = [
  { name: 'from', icon: 'person-outline', syntax: 'from:' },
  { name: 'subject', icon: 'subject', syntax: 'subject:' },
  { name: 'attachment', icon: 'attach-file', syntax: 'has:attachment ' },
  { name: 'lastWeek', icon: 'date-range', syntax: 'last week ' },
  { name: 'lastMonth', icon: 'calendar-month', syntax: 'last month ' },
] as const;

type SuggestionsProps = {
  onSearch: (text: string) => void;
  /** Puts `text` in the field for the user to complete. */
  onInsert: (text: string) => void;
};

/** What the screen shows while the field is empty. */
export function Suggestions({ onSearch, onInsert }: SuggestionsProps) {
  const { t } = useTranslation('search');
  const recentTexts = useRecentSearchesStore((state) => state.texts);

  return (
    <>
      {recentTexts.length > 0 && (
        <>
          <View style={styles.recentHeading}>
            <SectionLabel>{t('recent.title')}</SectionLabel>
            <Touchable
              aria-label={t('recent.clearLabel')}
              onPress={clearRecentSearches}
              style={styles.clear}
            >
              <Text
                variant="secondaryStrong"
                color="link"
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {t('recent.clear')}
              </Text>
            </Touchable>
          </View>
          <Group testID="recent-searches">
            {recentTexts.map((text) => (
              <Row
                key={text}
                title={text}
                aria-label={text}
                numberOfLines={1}
                leading={<Icon name="history" size={20} />}
                onPress={() => onSearch(text)}
              />
            ))}
          </Group>
        </>
      )}
      <SectionLabel>{t('examples.title')}</SectionLabel>
      <Group>
        {EXAMPLES.map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`examples.${name}`)}
            onPress={() => onSearch(t(`examples.${name}`))}
          />
        ))}
      </Group>
      <SectionLabel>{t('filters.title')}</SectionLabel>
      <View style={styles.filters}>
        {FILTERS.map(({ name, icon, syntax }) => (
          <Chip
            key={name}
            icon={icon}
            label={t(`filters.${name}`)}
            onPress={() => onInsert(syntax)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  recentHeading: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  clear: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
  },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
