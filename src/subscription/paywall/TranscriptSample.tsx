import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ThaiText } from '@/components/ThaiText';
import { Romanisation } from '@/pronunciation/Romanisation';
import { ToneTiles } from '@/pronunciation/ToneTiles';
import { createThemedStyles } from '@/theme';

/** A transcript line and the tones of its highlighted word. */
export function TranscriptSample(): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View>
        <ThaiText>
          ขอ<Text style={styles.word}>น้ำแข็ง</Text>หน่อย
        </ThaiText>
        <Romanisation text="kɔ̌ɔ nám-kɛ̌ng nɔ̀i" />
        <AppText color="textSecondary">Some ice, please.</AppText>
      </View>
      <ToneTiles romanisation="nám-kɛ̌ng" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  word: { backgroundColor: colors.savedHighlight },
}));
