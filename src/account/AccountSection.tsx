import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useAppSelector } from '@/store/hooks';
import { RestoreRow } from '@/subscription/RestoreRow';

import { selectAccount } from './accountSlice';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { useSignOut } from './useSignOut';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  const signOut = useSignOut();
  const [emailToDelete, setEmailToDelete] = useState<string | null>(null);

  return (
    <>
      <ListSection title="Account">
        {account && (
          <ListRow icon="person-circle-outline" label="Signed in" description={account.email} />
        )}
        {account ? (
          <ListRow
            isImmediate
            icon="log-out-outline"
            label="Sign out"
            description="Also signs out your other devices"
            onPress={() => void signOut()}
          />
        ) : (
          <ListRow
            icon="mail-outline"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <RestoreRow />
        {account && (
          <ListRow
            isDestructive
            icon="person-remove-outline"
            label="Delete account"
            onPress={() => setEmailToDelete(account.email)}
          />
        )}
      </ListSection>
      {emailToDelete !== null && (
        <DeleteAccountDialog email={emailToDelete} onClose={() => setEmailToDelete(null)} />
      )}
    </>
  );
}
