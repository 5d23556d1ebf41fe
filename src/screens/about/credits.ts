import type { IconName } from '@/components/Icon';

export interface AboutLink {
  icon: IconName;
  label: string;
  description?: string;
  url: string;
}

export const CREDIT_LINKS: AboutLink[] = [
  {
    icon: 'book-outline',
    label: 'Volubilis',
    description:
      'Further words and meanings, adapted from the dictionary by Francis Bastien. CC BY-SA 4.0.',
    url: 'https://belisan-volubilis.blogspot.com',
  },
  {
    icon: 'pulse-outline',
    label: 'Wiktionary, via WikiPron',
    description: 'Pronunciations by Wiktionary contributors, converted to Paiboon. CC BY-SA.',
    url: 'https://github.com/CUNY-CL/wikipron',
  },
  {
    icon: 'stats-chart-outline',
    label: 'Thai National Corpus, via PyThaiNLP',
    description: 'Word counts for splitting lines into words. CC0.',
    url: 'https://github.com/PyThaiNLP/pythainlp',
  },
  {
    icon: 'text-outline',
    label: 'Sarabun, Inter and Noto Sans',
    description: 'Typefaces under the SIL Open Font License.',
    url: 'https://openfontlicense.org',
  },
  {
    icon: 'shapes-outline',
    label: 'Ionicons',
    description: 'Icons under the MIT License.',
    url: 'https://github.com/ionic-team/ionicons',
  },
];

export const THIRD_PARTY_TERMS_LINKS: AboutLink[] = [
  {
    icon: 'logo-youtube',
    label: 'YouTube Terms of Service',
    description: 'Videos play through YouTube API Services. By watching, you agree to these terms.',
    url: 'https://www.youtube.com/t/terms',
  },
  {
    icon: 'logo-google',
    label: 'Google Privacy Policy',
    url: 'https://policies.google.com/privacy',
  },
  {
    icon: 'ribbon-outline',
    label: 'CC BY-SA 4.0 licence',
    url: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
];
