import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { fonts, radii, sizes, type Tone } from '@/constants/theme';
import { getInitials } from '@/lib/format/initials';
import { useTheme } from '@/lib/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';

const FADE_DURATION_MS = 150;
/** Leaves a ring of the tone around a picture. */
const PICTURE_INSET = 2;
const AVATAR_TONES: Tone[] = ['primary', 'cyan', 'success', 'warning', 'danger', 'violet'];

type AvatarProps = {
  /** A display name or an address. */
  name: string;
  /** Defaults to a tone derived from `name`, so a sender always has the same one. */
  tone?: Tone;
  size?: number;
  /** Covers the initials once it has loaded, so they remain while offline. */
  pictureUrl?: string | null;
};

function selectTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({
  name,
  tone = selectTone(name),
  size = sizes.avatar,
  pictureUrl,
}: AvatarProps) {
  const backgroundColor = useTheme().tones[tone].background;
  const initials = getInitials(name);
  const textStyle = { fontFamily: fonts.bold, fontSize: size * 0.36, lineHeight: size * 0.5 };

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text tone={tone} allowFontScaling={false} style={textStyle}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone={tone} />
      )}
      {pictureUrl ? (
        <Image
          testID="avatar-picture"
          source={pictureUrl}
          transition={FADE_DURATION_MS}
          style={styles.picture}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  picture: { position: 'absolute', inset: PICTURE_INSET, borderRadius: radii.pill },
});
