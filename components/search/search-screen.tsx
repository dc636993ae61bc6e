import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { DictationBanner } from '@/components/voice/dictation-banner';
import { sizes, spacing } from '@/constants/theme';
import { ApiError } from '@/lib/api/client';
import { MAX_QUERY_LENGTH } from '@/lib/api/search';
import { recordRecentSearch } from '@/lib/stores/recent-searches-store';
import type { RootScreenProps } from '@/navigation/types';

import { AnswerSkeleton } from './answer-panel';
import { ListeningPanel } from './listening-panel';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';
import { Suggestions } from './suggestions';
import { useQuestion } from './use-question';
import type { SearchTrigger } from './use-search';
import { useVoiceQuery } from './use-voice-query';

export function SearchScreen() {
  const { params } = useRoute<RootScreenProps<'Search'>['route']>();
  // A notification can open another question while the screen is shown.
  return <SearchSession key={params?.queryId} {...params} />;
}

function SearchSession({
  startListening = false,
  queryId,
}: NonNullable<RootScreenProps<'Search'>['route']['params']>) {
  const { t } = useTranslation('search');
  const field = useRef<TextInput>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [entry, setEntry] = useState<{ text: string; trigger: SearchTrigger }>({
    text: '',
    trigger: queryId ? 'stored' : 'typed',
  });
  const stored = useQuestion(entry.trigger === 'stored' ? queryId : undefined);
  const text = stored.data?.text ?? entry.text;
  const query = text.trim();
  const voice = useVoiceQuery({
    startsListening: startListening,
    onText: (heardText, isComplete) => (isComplete ? submitText(heardText) : editText(heardText)),
  });

  useEffect(() => {
    if (voice.problem) field.current?.focus();
  }, [voice.problem]);

  function editText(nextText: string) {
    setEntry({ text: nextText, trigger: 'typed' });
    setIsEditing(true);
    voice.dismissProblem();
    field.current?.focus();
  }

  function switchToKeyboard() {
    voice.switchToKeyboard();
    field.current?.focus();
  }

  function submitText(nextText: string) {
    const nextQuery = nextText.trim();
    setEntry({ text: nextText, trigger: 'submitted' });
    if (nextQuery && nextQuery.length <= MAX_QUERY_LENGTH) recordRecentSearch(nextQuery);
    setIsEditing(false);
    Keyboard.dismiss();
  }

  function renderContent() {
    if (entry.trigger === 'stored' && !stored.data) {
      if (!stored.error) return <AnswerSkeleton />;
      if (stored.error instanceof ApiError && stored.error.code === 'not_found') {
        const message = t('answer.goneMessage');
        return <EmptyState icon="history" title={t('answer.goneTitle')} message={message} />;
      }
      return <ErrorState onRetry={stored.refetch} />;
    }
    if (!query) return <Suggestions onSearch={submitText} onInsert={editText} />;
    if (query.length > MAX_QUERY_LENGTH) {
      const message = t('tooLong.message', { limit: MAX_QUERY_LENGTH });
      return (
        <EmptyState icon="short-text" tone="warning" title={t('tooLong.title')} message={message} />
      );
    }
    return (
      <SearchResults
        query={query}
        trigger={entry.trigger}
        storedQuestion={stored.data}
        onSubmit={() => submitText(text)}
      />
    );
  }

  const header = (
    <Header leading="back">
      <SearchField
        ref={field}
        text={voice.isActive ? '' : text}
        autoFocus={!startListening && !queryId}
        isEditing={isEditing}
        onChangeText={editText}
        onFocus={() => {
          setIsEditing(true);
          if (voice.isActive) voice.switchToKeyboard();
        }}
        onSubmit={() => submitText(text)}
        onClear={() => editText('')}
        onSpeak={() => {
          Keyboard.dismiss();
          voice.start();
        }}
      />
    </Header>
  );

  return (
    <Screen testID="search-screen" header={header}>
      {voice.isActive ? (
        <ListeningPanel dictation={voice.dictation} onType={switchToKeyboard} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={styles.content}
        >
          {voice.problem && (
            <View style={styles.problem}>
              <DictationBanner problem={voice.problem} />
            </View>
          )}
          {renderContent()}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxxl },
  problem: { marginTop: spacing.sm },
});
