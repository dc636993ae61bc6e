import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/panel';
import { Skeleton } from '@/components/ui/skeleton';
import { radii, sizes, spacing } from '@/constants/theme';

const PANEL_COUNT = 3;

export function PlansSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      <Skeleton width={140} height={12} />
      {Array.from({ length: PANEL_COUNT }, (_, index) => (
        <Panel key={index} style={styles.panel}>
          <View style={styles.heading}>
            <Skeleton width={48} height={48} radius={radii.icon} />
            <View style={styles.lines}>
              <Skeleton width="70%" />
              <Skeleton width="45%" height={12} />
            </View>
          </View>
          <Skeleton height={sizes.touchTarget} radius={radii.button} />
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.lg, gap: spacing.md },
  panel: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
