import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, sizes, spacing } from '@/constants/theme';

import { CardNote } from './card-footer';
import { CARD_GAP, CardSurface, getFaceStyle, useIsCompactStack } from './card-surface';

export function SkeletonCard({ note }: { note: string }) {
  const isCompact = useIsCompactStack();
  return (
    <CardSurface>
      <View accessible role="progressbar" aria-label={note} style={getFaceStyle(isCompact)}>
        <View style={styles.column}>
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
          <Skeleton height={isCompact ? 56 : 76} radius={radii.button} />
          {!isCompact && <Skeleton />}
          {!isCompact && <Skeleton width="70%" />}
        </View>
        <CardNote icon="sync" text={note} />
      </View>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: CARD_GAP, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  senderLines: { flex: 1, gap: spacing.sm },
});
