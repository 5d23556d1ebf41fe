import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeApiError, hasApiErrorCode } from '@/api/apiErrors';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { useShowToast } from '@/components/Toast';
import { useDependencies } from '@/dependencies';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';

import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH } from './signInInput';
import { StepIntro } from './StepIntro';
import { type SentCode, useSendCode } from './useSendCode';
import { signedIn } from '../accountSlice';
import { useAccountApi } from '../useAccountApi';

interface CodeStepProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onEditEmail: () => void;
}

export function CodeStep({
  sentCode: { email, resendAtMs },
  onCodeSent,
  onEditEmail,
}: CodeStepProps): ReactNode {
  const accountApi = useAccountApi();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { tokenStorage } = useDependencies();
  const [code, setCode] = useState('');

  const verification = useMutation({
    async mutationFn(submittedCode: string) {
      const { token, account } = await accountApi.verifyCode({ email, code: submittedCode });
      await tokenStorage.writeToken(token);
      dispatch(signedIn(account));
      showToast('Signed in');
    },
    onError(error) {
      if (hasApiErrorCode(error, 'wrong_code')) setCode('');
    },
  });
  const codeRequest = useSendCode((sentCode) => {
    setCode('');
    showToast('New code sent');
    onCodeSent(sentCode);
  });
  const error = verification.error ?? codeRequest.error;

  function submitCode(submittedCode: string): void {
    codeRequest.reset();
    verification.mutate(submittedCode);
  }

  function handleCodeChange(changedCode: string): void {
    if (verification.isPending || changedCode === code) return;
    setCode(changedCode);
    verification.reset();
    if (changedCode.length === CODE_LENGTH) submitCode(changedCode);
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate(email);
  }

  return (
    <>
      <StepIntro icon="mail-open-outline" title="Check your email">
        Enter the six-digit code we sent to <AppText variant="bodyStrong">{email}</AppText>.
      </StepIntro>
      <CodeField code={code} hasError={verification.isError} onChange={handleCodeChange} />
      {error && <InlineAlert message={describeApiError(error)} />}
      <Button
        label="Verify code"
        isBusy={verification.isPending}
        disabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <View style={styles.actions}>
        <Button label="Change email" variant="plain" onPress={onEditEmail} />
        <ResendButton resendAtMs={resendAtMs} isBusy={codeRequest.isPending} onPress={resendCode} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    margin: -spacing.sm,
  },
});
