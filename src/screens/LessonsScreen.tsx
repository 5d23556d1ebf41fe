import type { ReactNode } from 'react';

import { CatalogBrowser } from '@/catalog/list/CatalogBrowser';
import { useLessons } from '@/catalog/useLessons';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

function LessonsContent(): ReactNode {
  const { lessons, refreshStatus, refreshLessons } = useLessons();

  if (!lessons && refreshStatus === 'failed') {
    return (
      <EmptyState icon="cloud-offline-outline" message="Connect to the internet to load lessons">
        <Button label="Retry" onPress={refreshLessons} />
      </EmptyState>
    );
  }
  if (lessons?.length === 0) {
    return (
      <EmptyState icon="film-outline" message="No lessons have been published yet.">
        <Button label="Check again" isBusy={refreshStatus === 'loading'} onPress={refreshLessons} />
      </EmptyState>
    );
  }
  return <CatalogBrowser lessons={lessons} onRefresh={refreshLessons} />;
}

export function LessonsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Lessons" />
      <LessonsContent />
    </Screen>
  );
}
