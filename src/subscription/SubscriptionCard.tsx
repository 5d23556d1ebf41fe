import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextLink } from '@/components/TextLink';
import { useAppSelector } from '@/store/hooks';
import { createThemedStyles, MIN_TOUCH_TARGET } from '@/theme';
import { useNow } from '@/vocab/useNow';

import { describeEntitlement, formatPlanTitle } from './describeEntitlement';
import { CONFIRM_SUBSCRIPTION_MESSAGE } from './messages';
import { useEntitlementStatus } from './useEntitlement';

const MANAGE_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionCard(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const entitlement = useAppSelector((state) => state.entitlement);
  const status = useEntitlementStatus();
  const now = useNow();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="sectionTitle" color="onPrimary">
          {formatPlanTitle(entitlement)}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {status === 'unconfirmed'
            ? CONFIRM_SUBSCRIPTION_MESSAGE
            : describeEntitlement(entitlement, now)}
        </AppText>
      </View>
      {entitlement.active ? (
        <TextLink label="Manage" url={MANAGE_URL} variant="bodyStrong" color="onPrimary" />
      ) : (
        <Button
          label="See plans"
          variant="secondary"
          onPress={() => navigation.navigate('Paywall')}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  text: { flex: 1, gap: 2 },
  button: { minHeight: MIN_TOUCH_TARGET },
}));
