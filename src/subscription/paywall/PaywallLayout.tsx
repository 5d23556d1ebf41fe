import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionLabel } from '@/components/SectionLabel';
import { READABLE_WIDTH, spacing, useIsWideWindow } from '@/theme';

import { Benefits } from './Benefits';
import { TranscriptSample } from './TranscriptSample';

/** In a shorter window, benefits above the plans would push Subscribe out of view. */
const TALL_WINDOW_HEIGHT = 780;
const MIN_WINDOW_HEIGHT_FOR_SAMPLE = 640;

interface PaywallLayoutProps {
  plans: ReactNode;
  checkout: ReactNode;
  videoLink: ReactNode;
}

function Headline({ variant }: { variant: 'screenTitle' | 'headline' }): ReactNode {
  return (
    <View>
      <SectionLabel>Siang Plus</SectionLabel>
      <AppText role="heading" variant={variant}>
        Follow every line of real Thai conversation
      </AppText>
    </View>
  );
}

export function PaywallLayout({ plans, checkout, videoLink }: PaywallLayoutProps): ReactNode {
  const isWideWindow = useIsWideWindow();
  const windowHeight = useWindowDimensions().height;

  if (isWideWindow) {
    const hasSample = windowHeight >= MIN_WINDOW_HEIGHT_FOR_SAMPLE;
    return (
      <ScreenScrollView contentContainerStyle={styles.panes}>
        <View style={styles.pane}>
          <Headline variant="screenTitle" />
          {hasSample && <TranscriptSample />}
          <Benefits />
          {!hasSample && videoLink}
        </View>
        <View style={styles.pane}>
          {plans}
          {checkout}
          {hasSample && videoLink}
        </View>
      </ScreenScrollView>
    );
  }
  if (windowHeight >= TALL_WINDOW_HEIGHT) {
    return (
      <ScreenScrollView contentContainerStyle={styles.tallContent}>
        <Headline variant="screenTitle" />
        <Benefits />
        {plans}
        {videoLink}
        <View style={styles.bottomAligned}>{checkout}</View>
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <Headline variant="headline" />
      {plans}
      {checkout}
      <Benefits />
      {videoLink}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  panes: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  pane: { flex: 1, maxWidth: READABLE_WIDTH, gap: spacing.lg },
  tallContent: { paddingBottom: 0 },
  bottomAligned: { marginTop: 'auto' },
});
