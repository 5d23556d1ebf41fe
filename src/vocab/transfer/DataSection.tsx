import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useShowToast } from '@/components/Toast';
import type { AppThunk } from '@/store/createAppStore';
import { useAppDispatch } from '@/store/hooks';
import { useColors } from '@/theme';

import { DeleteDataDialog } from './DeleteDataDialog';
import { exportVocab } from './exportVocab';
import { importVocab } from './importVocab';

interface Transfer {
  label: string;
  icon: IconName;
  /** Resolves to a message for the learner, if there is one. */
  thunk: AppThunk<Promise<string | null>>;
}

const TRANSFERS: Transfer[] = [
  { label: 'Export vocab', icon: 'share-outline', thunk: exportVocab('json') },
  { label: 'Export for Anki', icon: 'albums-outline', thunk: exportVocab('anki') },
  { label: 'Import vocab', icon: 'download-outline', thunk: importVocab() },
];

/** The "Your data" section of Profile. */
export function DataSection(): ReactNode {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [runningTransfer, setRunningTransfer] = useState<Transfer | null>(null);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const isBusy = runningTransfer !== null;

  async function runTransfer(transfer: Transfer): Promise<void> {
    setRunningTransfer(transfer);
    const message = await dispatch(transfer.thunk);
    setRunningTransfer(null);
    if (message !== null) showToast(message);
  }

  return (
    <>
      <ListSection title="Your data">
        {TRANSFERS.map((transfer) => (
          <ListRow
            key={transfer.label}
            icon={transfer.icon}
            label={transfer.label}
            disabled={isBusy}
            onPress={() => void runTransfer(transfer)}
          >
            {transfer === runningTransfer && <ActivityIndicator color={colors.text} />}
          </ListRow>
        ))}
        <ListRow
          isDestructive
          icon="trash-outline"
          label="Delete all local data"
          disabled={isBusy}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </ListSection>
      {isDeleteDialogOpen && <DeleteDataDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </>
  );
}
