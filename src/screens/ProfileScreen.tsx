import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AccountSection } from '@/account/AccountSection';
import { Column, ColumnsScrollView } from '@/components/Columns';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { LearningSection } from '@/settings/LearningSection';
import { SubscriptionCard } from '@/subscription/SubscriptionCard';
import { DataSection } from '@/vocab/transfer/DataSection';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title="Profile" />
      <ColumnsScrollView>
        <Column>
          <SubscriptionCard />
          <LearningSection />
        </Column>
        <Column>
          <DataSection />
          <AccountSection />
          <ListCard>
            <ListRow
              icon="information-circle-outline"
              label="About Siang"
              onPress={() => navigation.navigate('About')}
            />
          </ListCard>
        </Column>
      </ColumnsScrollView>
    </Screen>
  );
}
