import { useState } from 'react';
import { View } from 'react-native';

import { Panel } from '@/components/ui/panel';
import { TextField } from '@/components/ui/text-field';
import { sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';
import { navigationRef } from '@/navigation/navigation-ref';

import { ChipOptions } from './controls/chip-options';
import { areControlsHidden } from './dev-settings';
import type { ScriptedSpeech } from './services/scripted-speech';

const COMPOSE_PHRASES = [
  'tell her thursday works and um ask if she can bring the slides',
  'make it shorter',
  'change thursday to friday',
];
const SEARCH_PHRASES = ['when is my flight to lisbon', 'what is the guest wifi password'];

/** Appears while the browser stand-in listens, so that speech can be typed or picked. */
export function SpeechPanel({ speech }: { speech: ScriptedSpeech }) {
  const isListening = speech.useSession((session) => session.listener !== null);
  return isListening && !areControlsHidden ? <PhraseInput speech={speech} /> : null;
}

function PhraseInput({ speech }: { speech: ScriptedSpeech }) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const isCompose = navigationRef.getCurrentRoute()?.name === 'Compose';
  const phrases = isCompose ? COMPOSE_PHRASES : SEARCH_PHRASES;

  function hearText(value: string) {
    setText(value);
    speech.hearPhrase(value, false);
  }

  return (
    <View style={styles.position}>
      <Panel style={styles.panel}>
        <TextField
          label="Demo speech: tap the microphone once, type or pick, then tap it again"
          placeholder="What you would say"
          value={text}
          onChangeText={hearText}
        />
        <ChipOptions
          options={phrases.map((value) => ({ value, label: value }))}
          onPress={hearText}
        />
      </Panel>
    </View>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  position: {
    position: 'absolute',
    top: '33%',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
  },
  panel: { gap: spacing.xs, boxShadow: shadows.floating },
}));
