import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLegalUrls } from '@/api/useLegalUrls';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, ColumnsScrollView } from '@/components/Columns';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { radii, spacing } from '@/theme';

import { type AboutLink, CREDIT_LINKS, THIRD_PARTY_TERMS_LINKS } from './about/credits';
import { LinkSection } from './about/LinkSection';

function AppSummary(): ReactNode {
  return (
    <Card>
      <View style={styles.identity}>
        <Image source={require('../../assets/icon.png')} style={styles.icon} />
        <View>
          <AppText role="heading" variant="headline">
            Siang
          </AppText>
          <AppText variant="caption" color="textMuted">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
      </View>
      <AppText color="textSecondary">
        Siang is Thai for sound, voice and tone. It teaches the language line by line, from video.
      </AppText>
      <AppText variant="caption" color="textMuted">
        The core dictionary and the starter lessons are model-written: an AI language model wrote
        them, and they may contain mistakes.
      </AppText>
    </Card>
  );
}

export function AboutScreen(): ReactNode {
  const { termsUrl, privacyUrl } = useLegalUrls();
  const legalLinks: AboutLink[] = [
    { icon: 'document-text-outline', label: 'Terms of Use', url: termsUrl },
    { icon: 'shield-checkmark-outline', label: 'Privacy Policy', url: privacyUrl },
    ...THIRD_PARTY_TERMS_LINKS,
  ];
  return (
    <Screen>
      <StackHeader title="About" />
      <ColumnsScrollView>
        <Column>
          <AppSummary />
          <LinkSection title="Legal" links={legalLinks} />
        </Column>
        <Column>
          <LinkSection title="Credits" links={CREDIT_LINKS} />
        </Column>
      </ColumnsScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: 60, height: 60, borderRadius: radii.button },
});
