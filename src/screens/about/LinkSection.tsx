import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useOpenUrl } from '@/components/useOpenUrl';

import type { AboutLink } from './credits';

export function LinkSection({ title, links }: { title: string; links: AboutLink[] }): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <ListSection title={title}>
      {links.map(({ url, ...rowProps }) => (
        <ListRow key={url} {...rowProps} onPress={() => openUrl(url)}>
          <Icon name="open-outline" size={16} color="textMuted" />
        </ListRow>
      ))}
    </ListSection>
  );
}
