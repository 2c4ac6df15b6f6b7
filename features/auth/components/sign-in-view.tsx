import { View } from 'react-native';

import { ModalFooter, Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { useBackHandler } from '@/components/layout/use-back-handler';
import { useIsShortWindow } from '@/components/layout/use-is-short-window';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Seal } from '@/components/ui/seal';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';

import { formatBreakableEmail } from '../format-breakable-email';
import type { SignInScreenState, SignInStep } from '../hooks/use-sign-in-screen';
import { SignInFields } from './sign-in-fields';

const INTRODUCTION = {
  title: 'Keep your progress',
  describe: () => 'Back up your streak and words, study on any device, and get your writing graded.',
};

const STEP_TEXTS: Record<SignInStep, { title: string; describe: (email: string) => string; action: string }> = {
  'sign-in': { ...INTRODUCTION, action: 'Sign in' },
  create: { ...INTRODUCTION, action: 'Create account' },
  'request-link': {
    title: 'Sign in with a link',
    describe: () => "No password needed. If you're new, the link creates your account.",
    action: 'Send link',
  },
  'link-sent': {
    title: 'Check your email',
    describe: (email) => `We sent a sign-in link to ${email}. Open it on this phone, or copy it and paste it here.`,
    action: 'Sign in with this link',
  },
  'confirm-link': {
    title: 'Finish signing in',
    describe: () => 'Confirm the address that the link was sent to.',
    action: 'Sign in',
  },
  'request-reset': {
    title: 'Reset your password',
    describe: () => "We'll email you a link to choose a new one.",
    action: 'Send reset link',
  },
  'reset-sent': {
    title: 'Check your email',
    describe: (email) => `If ${email} has an account, a link to choose a new password is on its way.`,
    action: 'Back to sign in',
  },
};

const PASSWORD_STEPS = [
  { value: 'sign-in', label: 'I have an account' },
  { value: 'create', label: "I'm new here" },
] as const;

export function SignInView(state: SignInScreenState) {
  const { step, fields, errorMessage, pendingAction, isOnline, openStep, submit, signInWithGoogle, close } = state;
  const { title, describe, action } = STEP_TEXTS[step];
  const description = describe(formatBreakableEmail(fields.email.trim().toLowerCase()));
  const isFirstStep = step === 'sign-in' || step === 'create';
  const exit = isFirstStep ? close : () => openStep('sign-in');
  const isSentStep = step === 'link-sent' || step === 'reset-sent';
  // In a short window the title moves to the header, which leaves room for both fields.
  const hasHeaderTitle = useIsShortWindow() && !isSentStep;
  useBackHandler(exit);
  return (
    <Page
      header={
        <PageHeader exit={isFirstStep ? 'close' : 'back'} onExit={exit} title={hasHeaderTitle ? title : undefined} />
      }
      footer={
        <ModalFooter>
          {isOnline ? (
            errorMessage && <Banner icon="alert-circle" tone="danger" message={errorMessage} />
          ) : (
            <Banner icon="cloud-offline" message="You're offline. Connect to sign in, or keep studying as a guest." />
          )}
          <Button
            label={action}
            onPress={submit}
            isLoading={pendingAction === 'submit'}
            isDisabled={!isOnline || pendingAction === 'google'}
          />
        </ModalFooter>
      }
    >
      {isSentStep ? (
        <EmptyState character="信" title={title} message={description} />
      ) : (
        <View className="gap-2 pb-2">
          {!hasHeaderTitle && (
            <View className="flex-row items-center gap-3">
              <Seal character="登" size={40} />
              <Text role="heading" variant="display" maxFontSizeMultiplier={1.4} className="flex-1">
                {title}
              </Text>
            </View>
          )}
          <Text color="textMuted">{description}</Text>
        </View>
      )}
      {isFirstStep && signInWithGoogle && (
        <>
          <Button
            label="Continue with Google"
            variant="secondary"
            icon="logo-google"
            onPress={signInWithGoogle}
            isLoading={pendingAction === 'google'}
            isDisabled={!isOnline || pendingAction === 'submit'}
          />
          <View className="flex-row items-center gap-3">
            <View className="h-px flex-1 bg-border" />
            <Text variant="caption" color="textMuted">
              or use email
            </Text>
            <View className="h-px flex-1 bg-border" />
          </View>
        </>
      )}
      {isFirstStep && <SegmentedControl label="Account" options={PASSWORD_STEPS} value={step} onChange={openStep} />}
      <SignInFields {...state} />
      <View>
        {step === 'sign-in' && (
          <Button label="Forgot password?" variant="plain" onPress={() => openStep('request-reset')} />
        )}
        {isFirstStep && (
          <Button label="Email me a link instead" variant="plain" onPress={() => openStep('request-link')} />
        )}
        {(step === 'link-sent' || step === 'confirm-link') && (
          <Button label="Send a new link" variant="plain" onPress={() => openStep('request-link')} />
        )}
      </View>
    </Page>
  );
}
