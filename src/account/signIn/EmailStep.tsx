import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { describeApiError, hasApiErrorCode } from '@/api/apiErrors';
import { Button } from '@/components/Button';
import { LegalLinks } from '@/components/LegalLinks';
import { TextField } from '@/components/TextField';

import { emailSchema } from './signInInput';
import { StepIntro } from './StepIntro';
import { type SentCode, useSendCode } from './useSendCode';

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: EmailStepProps): ReactNode {
  const codeRequest = useSendCode(onCodeSent);
  const [isMalformed, setIsMalformed] = useState(false);

  function getErrorMessage(): string | undefined {
    if (isMalformed || hasApiErrorCode(codeRequest.error, 'invalid_request')) {
      return 'Enter an email address like name@example.com.';
    }
    return codeRequest.isError ? describeApiError(codeRequest.error) : undefined;
  }

  function handleChangeText(text: string): void {
    onChangeEmail(text);
    setIsMalformed(false);
    if (codeRequest.isError) codeRequest.reset();
  }

  function submitEmail(): void {
    const result = emailSchema.safeParse(email);
    setIsMalformed(!result.success);
    if (result.success && !codeRequest.isPending) codeRequest.mutate(result.data);
  }

  return (
    <>
      <StepIntro icon="mail-outline" title="What’s your email?">
        We’ll send you a six-digit code. An account is optional, and your words stay on this device.
      </StepIntro>
      <TextField
        label="Email"
        value={email}
        error={getErrorMessage()}
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={submitEmail}
      />
      <View>
        <Button label="Send code" isBusy={codeRequest.isPending} onPress={submitEmail} />
        <LegalLinks />
      </View>
    </>
  );
}
