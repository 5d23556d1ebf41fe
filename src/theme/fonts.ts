// Each weight comes from its own module: a package's index would bundle all of its weights.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { Sarabun_500Medium } from '@expo-google-fonts/sarabun/500Medium';
import { Sarabun_600SemiBold } from '@expo-google-fonts/sarabun/600SemiBold';

export const FONT_ASSETS = {
  ...Ionicons.font,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  NotoSans_400Regular,
  NotoSans_600SemiBold,
  Sarabun_500Medium,
  Sarabun_600SemiBold,
};
