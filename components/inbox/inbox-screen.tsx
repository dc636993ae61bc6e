import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { setViewMode, useAccountFilter, useViewStore } from '@/lib/stores/view-store';
import { TabHeaderActions } from '@/navigation/tab-header-actions';

import { AccountChips } from './account-chips';
import { ListView } from './list-view';
import { StackView } from './stack-view';
import { StatusBanners } from './status-banners';
import { useStack } from './use-stack';

const InboxHeader = memo(function InboxHeader() {
  const { t } = useTranslation(['inbox', 'common']);
  const isStack = useViewStore((state) => state.mode === 'stack');

  return (
    <Header
      leading="logo"
      title={t('common:appName')}
      actions={
        <>
          <IconButton
            icon={isStack ? 'view-list' : 'style'}
            label={t(isStack ? 'showList' : 'showStack')}
            onPress={() => setViewMode(isStack ? 'list' : 'stack')}
          />
          <TabHeaderActions />
        </>
      }
    />
  );
});

function InboxContent() {
  const stack = useStack();
  const mode = useViewStore((state) => state.mode);
  const accountId = useAccountFilter();

  return (
    <>
      <AccountChips stack={stack} />
      <StatusBanners />
      {mode === 'stack' ? (
        <StackView key={accountId} stack={stack} accountId={accountId} />
      ) : (
        <ListView key={accountId} accountId={accountId} />
      )}
    </>
  );
}

export function InboxScreen() {
  return (
    <Screen testID="inbox-screen" header={<InboxHeader />}>
      <InboxContent />
    </Screen>
  );
}
