import type { ReactNode } from 'react';

import { useIsWideWindow } from '@/theme';

import { Column, Columns } from './Columns';
import { ListCard } from './ListCard';

/** A ListCard, or in a wide window two that each hold half of the rows. */
export function ListColumns({ children: rows }: { children: ReactNode[] }): ReactNode {
  const isWideWindow = useIsWideWindow();
  if (!isWideWindow || rows.length === 1) return <ListCard>{rows}</ListCard>;
  const middleIndex = Math.ceil(rows.length / 2);
  return (
    <Columns>
      <Column>
        <ListCard>{rows.slice(0, middleIndex)}</ListCard>
      </Column>
      <Column>
        <ListCard>{rows.slice(middleIndex)}</ListCard>
      </Column>
    </Columns>
  );
}
