import type { ReactNode } from 'react';

import type { Tone } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Column, ColumnsScrollView } from '@/components/Columns';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { CONSONANTS, TONE_GUIDE, VOWELS } from '@/pronunciation/guide/guideContent';
import { MinimalSetsCard } from '@/pronunciation/guide/MinimalSetsCard';
import { NoVoiceNotice } from '@/pronunciation/guide/NoVoiceNotice';
import { SoundKeyCard } from '@/pronunciation/guide/SoundKeyCard';
import { ToneCard } from '@/pronunciation/guide/ToneCard';
import { ToneButtons } from '@/pronunciation/ToneButtons';
import { TONES } from '@/pronunciation/tones';
import { useHasThaiVoice } from '@/pronunciation/useHasThaiVoice';
import { useSpeakThai } from '@/pronunciation/useSpeakThai';

export function ToneGuideScreen({ navigation, route }: RootScreenProps<'ToneGuide'>): ReactNode {
  const hasThaiVoice = useHasThaiVoice();
  const { speakThai } = useSpeakThai();
  // A deep link can carry any text as the tone.
  const selectedTone = TONES.find((tone) => tone === route.params?.tone) ?? 'mid';

  function selectTone(tone: Tone): void {
    navigation.setParams({ tone });
    if (hasThaiVoice) void speakThai(TONE_GUIDE[tone].example.thai);
  }

  return (
    <Screen>
      <StackHeader title="Tone guide" />
      <ColumnsScrollView>
        <Column>
          {hasThaiVoice === false && <NoVoiceNotice />}
          <AppText color="textSecondary">
            Every Thai syllable has one of five tones. Change the tone and you say another word.
          </AppText>
          <ToneButtons selectedTone={selectedTone} onPress={selectTone} />
          <ToneCard tone={selectedTone} />
          <MinimalSetsCard />
        </Column>
        <Column>
          <SoundKeyCard
            title="Reading the vowels"
            introduction="Say a, e, i, o and u as in Spanish or Italian. These are new:"
            sounds={VOWELS}
          />
          <SoundKeyCard
            title="Reading the consonants"
            introduction="Say p, t and k with a puff of air, and bp, dt and g without one."
            sounds={CONSONANTS}
          />
        </Column>
      </ColumnsScrollView>
    </Screen>
  );
}
