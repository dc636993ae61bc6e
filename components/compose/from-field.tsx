import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';
import type { Identity } from '@/lib/api/replies';
import { useIdentities } from '@/lib/stores/address-book-store';
import { useAccount } from '@/lib/stores/profile-store';

import { FieldRow } from './field-row';
import type { DraftEditor } from './use-draft-editor';

export function FromField({ editor: { draft, updateDraft } }: { editor: DraftEditor }) {
  const { t } = useTranslation('compose');
  const [isChoosing, setIsChoosing] = useState(false);
  const identities = useIdentities();
  const account = useAccount(draft.accountId);

  function chooseIdentity({ account_id: accountId, address: fromAddress }: Identity) {
    updateDraft({ accountId, fromAddress });
    setIsChoosing(false);
  }

  return (
    <FieldRow label={t('from')}>
      <Touchable
        aria-label={t('fromLabel', { address: draft.fromAddress })}
        style={styles.value}
        onPress={() => setIsChoosing(true)}
      >
        <Badge hasDot tone={account?.color} label={draft.fromAddress} />
        <Icon name="expand-more" size={20} />
      </Touchable>
      <Sheet isOpen={isChoosing} title={t('chooseFrom')} onClose={() => setIsChoosing(false)}>
        {identities.map((identity) => (
          <IdentityRow
            key={`${identity.account_id}/${identity.address}`}
            identity={identity}
            isSelected={
              identity.account_id === draft.accountId && identity.address === draft.fromAddress
            }
            onPress={() => chooseIdentity(identity)}
          />
        ))}
      </Sheet>
    </FieldRow>
  );
}

type IdentityRowProps = { identity: Identity; isSelected: boolean; onPress: () => void };

function IdentityRow({ identity, isSelected, onPress }: IdentityRowProps) {
  const account = useAccount(identity.account_id);
  return (
    <Row
      isFlush
      role="radio"
      aria-checked={isSelected}
      leading={<Avatar name={account?.label ?? identity.address} tone={account?.color} />}
      title={identity.address}
      subtitle={account?.label}
      trailing={isSelected && <Icon name="check" color="link" />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
