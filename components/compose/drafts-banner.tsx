import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { getSubject } from '@/components/mail/card-text';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { Draft } from '@/lib/compose/draft';
import { useEditableDrafts } from '@/lib/stores/draft-store';

import { getRecipientName, openDraft } from './send-draft';

type DraftsBannerProps = Pick<ViewProps, 'style'> & {
  /** Also appears for ordinary drafts. A draft whose send failed always makes it appear. */
  includesSaved?: boolean;
};

export function DraftsBanner({ includesSaved = false, style }: DraftsBannerProps) {
  const { t } = useTranslation('compose');
  const [isOpen, setIsOpen] = useState(false);
  const drafts = useEditableDrafts();
  const unsentCount = drafts.filter((draft) => draft.problem).length;
  if (unsentCount === 0 && (!includesSaved || drafts.length === 0)) return null;

  function chooseDraft(draft: Draft) {
    setIsOpen(false);
    openDraft(draft);
  }

  return (
    <>
      <Banner
        testID="drafts-banner"
        style={style}
        tone={unsentCount > 0 ? 'danger' : 'primary'}
        icon={unsentCount > 0 ? 'error' : 'drafts'}
        message={
          unsentCount > 0
            ? t('drafts.unsent', { count: unsentCount })
            : t('drafts.count', { count: drafts.length })
        }
        action={{ label: t('drafts.view'), onPress: () => setIsOpen(true) }}
      />
      <Sheet isOpen={isOpen} title={t('drafts.title')} onClose={() => setIsOpen(false)}>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} onPress={() => chooseDraft(draft)} />
        ))}
      </Sheet>
    </>
  );
}

function DraftRow({ draft, onPress }: { draft: Draft; onPress: () => void }) {
  const { t } = useTranslation('compose');
  const status = draft.problem === 'send_unconfirmed' ? 'unconfirmed' : 'notSent';
  return (
    <Row
      isFlush
      hasChevron
      icon={draft.problem ? 'error-outline' : 'edit'}
      tone={draft.problem ? 'danger' : 'primary'}
      title={getRecipientName(draft)}
      subtitle={getSubject(draft)}
      numberOfLines={1}
      trailing={draft.problem && <Badge tone="danger" label={t(`drafts.${status}`)} />}
      onPress={onPress}
    />
  );
}
