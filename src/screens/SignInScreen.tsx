import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { selectAccount } from '@/account/accountSlice';
import { CodeStep } from '@/account/signIn/CodeStep';
import { EmailStep } from '@/account/signIn/EmailStep';
import type { SentCode } from '@/account/signIn/useSendCode';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackHeader } from '@/components/StackHeader';
import { useBackHandler } from '@/device/useBackHandler';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { READABLE_WIDTH } from '@/theme';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const isSignedIn = useAppSelector(selectAccount) !== null;
  const [email, setEmail] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const editEmail = () => setSentCode(null);
  useBackHandler(sentCode !== null, editEmail);

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <Screen>
      <StackHeader title="Sign in" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {sentCode ? (
          <CodeStep sentCode={sentCode} onCodeSent={setSentCode} onEditEmail={editEmail} />
        ) : (
          <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={setSentCode} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
});
