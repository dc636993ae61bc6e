import { memo } from 'react';
import { Pressable } from 'react-native';

import { describeReason } from '@/components/mail/card-text';
import { useCardActions } from '@/components/mail/use-card-actions';
import { LoginCodePanel } from '@/components/notifications/login-code-panel';
import { CardPlans, useCardPlans } from '@/components/plans/card-plans';
import { useNow } from '@/hooks/use-now';
import type { Card } from '@/lib/api/types';
import { useViewStore } from '@/lib/stores/view-store';

import { CardBadges } from './card-badges';
import { CardBody } from './card-body';
import { AttachmentBadges, CardNote } from './card-footer';
import { CardHeading } from './card-heading';
import { getFaceStyle, useIsCompactStack } from './card-surface';
import { GestureHint } from './gesture-hint';

type CardFaceProps = {
  card: Card;
  /** Returns false for the release of a drag, which must not also count as a press. */
  acceptsPress: () => boolean;
};

export const CardFace = memo(function CardFace({ card, acceptsPress }: CardFaceProps) {
  const { openThread } = useCardActions();
  const now = useNow();
  const isCompact = useIsCompactStack();
  const plans = useCardPlans(card.plans, now);
  // The subject and the footer give up lines, so that Copy, Add and RSVP stay on the card.
  const hasControls = card.login_code !== null || plans.length > 0;
  const hasSummary = !card.login_code && card.summary !== card.subject;

  function renderControls() {
    if (card.login_code) return <LoginCodePanel loginCode={card.login_code} />;
    return <CardPlans plans={plans} isCompact={isCompact} acceptsPress={acceptsPress} />;
  }

  // The Pressable is not one screen-reader element, which would hide the buttons inside it.
  return (
    <Pressable
      accessible={false}
      style={getFaceStyle(isCompact)}
      onPress={() => acceptsPress() && openThread(card)}
    >
      <CardBadges card={card} now={now} acceptsPress={acceptsPress} />
      <CardHeading
        card={card}
        now={now}
        isCompact={isCompact}
        subjectLineCount={(isCompact ? 2 : 3) - Number(hasControls)}
      />
      <CardBody
        summary={hasSummary ? card.summary : ''}
        preview={hasSummary && card.preview === card.summary ? '' : card.preview}
        controls={hasControls ? renderControls() : null}
        isCompact={isCompact}
      />
      {!isCompact && !hasControls && <AttachmentBadges names={card.attachment_names} />}
      {!(isCompact && hasControls) && <FooterLine card={card} />}
    </Pressable>
  );
});

/** The reason for the card's rank. Until the user's first swipe, the gesture hint replaces it. */
function FooterLine({ card }: { card: Card }) {
  const hasSeenHint = useViewStore((state) => state.hasSeenGestureHint);
  return hasSeenHint ? <CardNote icon="insights" text={describeReason(card)} /> : <GestureHint />;
}
