import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useServices } from '@/lib/services/context';

import type { DictationProblem } from './use-dictation';

/** Says why dictation failed, and offers Settings when the microphone is denied. */
export function DictationBanner({ problem }: { problem: DictationProblem | null }) {
  const { t } = useTranslation(['compose', 'common']);
  const { links } = useServices();
  if (!problem) return null;

  const openSettings = {
    label: t('common:openSettings'),
    onPress: () => void links.openSystemSettings(),
  };
  return (
    <Banner
      icon={problem === 'nothing_heard' ? 'hearing' : 'mic-off'}
      message={t(`voice.problem.${problem}`)}
      action={problem === 'denied' ? openSettings : undefined}
    />
  );
}
