import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Columns } from '@/components/Columns';
import { ListCard } from '@/components/ListCard';
import { Skeleton } from '@/components/Skeleton';
import { BUTTON_HEIGHT, radii, spacing, useIsWideWindow } from '@/theme';

const HEADWORD_WIDTHS = [150, 120, 170, 110, 140, 160];

export function WordListSkeleton(): ReactNode {
  const isWideWindow = useIsWideWindow();
  return (
    <View style={styles.skeleton}>
      <Columns>
        <Column>
          <Skeleton height={BUTTON_HEIGHT} borderRadius={radii.button} />
        </Column>
        <Column>
          <Skeleton
            height={isWideWindow ? BUTTON_HEIGHT : 36}
            width={210}
            borderRadius={radii.pill}
          />
        </Column>
      </Columns>
      <Columns>
        <Column>
          <ListCard>
            {HEADWORD_WIDTHS.map((width) => (
              <View key={width} style={styles.row}>
                <Skeleton height={26} width={width} />
                <Skeleton height={16} width={width / 2} />
              </View>
            ))}
          </ListCard>
        </Column>
        {isWideWindow && (
          <Column>
            <Skeleton height={280} borderRadius={radii.card} />
            <Skeleton height={200} borderRadius={radii.card} />
          </Column>
        )}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
});
