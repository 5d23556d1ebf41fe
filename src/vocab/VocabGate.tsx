import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { useAppSelector } from '@/store/hooks';
import { WriteFailureBanner } from '@/store/WriteFailureBanner';
import { radii, spacing } from '@/theme';

import { VocabRecovery } from './storage/VocabRecovery';

const DEFAULT_SKELETON = [180, 72, 200].map((height) => (
  <Skeleton key={height} height={height} borderRadius={radii.card} />
));

interface VocabGateProps {
  children: ReactNode;
  skeleton?: ReactNode;
}

/** Renders `children` once the vocabulary is ready, and a skeleton or the recovery screen before. */
export function VocabGate({ children, skeleton = DEFAULT_SKELETON }: VocabGateProps): ReactNode {
  const loadState = useAppSelector((state) => state.vocab.loadState);
  switch (loadState.status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label="Loading your words" style={styles.skeleton}>
          {skeleton}
        </View>
      );
    case 'failed':
      return <VocabRecovery failure={loadState.failure} />;
    case 'ready':
      return (
        <>
          <WriteFailureBanner />
          {children}
        </>
      );
  }
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
});
