import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLegalUrls } from '@/api/useLegalUrls';
import { spacing } from '@/theme';

import { TextLink } from './TextLink';

export function LegalLinks(): ReactNode {
  const { termsUrl, privacyUrl } = useLegalUrls();
  return (
    <View style={styles.links}>
      <TextLink label="Terms of Use" url={termsUrl} />
      <TextLink label="Privacy Policy" url={privacyUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
