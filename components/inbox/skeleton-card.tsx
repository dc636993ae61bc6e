import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, sizes, spacing } from '@/constants/theme';

import { CardNote } from './card-footer';
import { CARD_PADDING, CardSurface } from './card-surface';
import { FadedContent } from './faded-content';

export function SkeletonCard({ note }: { note: string }) {
  return (
    <CardSurface>
      <View accessible role="progressbar" aria-label={note} style={styles.face}>
        <FadedContent style={styles.column}>
          <View style={styles.row}>
            <Skeleton width={70} height={26} />
            <Skeleton width={60} height={26} />
          </View>
          <View style={styles.row}>
            <Skeleton width={sizes.avatar} height={sizes.avatar} />
            <View style={styles.senderLines}>
              <Skeleton width="45%" />
              <Skeleton width="66%" height={11} />
            </View>
          </View>
          <Skeleton width="80%" height={24} radius={spacing.sm} />
          <Skeleton height={76} radius={radii.button} />
          <Skeleton />
          <Skeleton width="70%" />
        </FadedContent>
        <CardNote icon="sync" text={note} />
      </View>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, padding: CARD_PADDING, paddingVertical: 18 },
  column: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  senderLines: { flex: 1, gap: spacing.sm },
});
