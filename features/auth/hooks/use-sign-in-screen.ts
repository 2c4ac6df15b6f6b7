import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { emailSchema, newPasswordSchema, passwordSchema } from '@/domain/account/account-fields';
import { getErrorCode } from '@/services/error-code';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/hooks/use-is-online';
import { useLearner } from '@/stores/hooks/use-learner';
import { LINK_EMAIL_KEY } from '@/stores/persistence/storage-keys';
import { useStores } from '@/stores/stores';

import { describeSignInError } from '../describe-sign-in-error';

export type SignInStep =
  'sign-in' | 'create' | 'request-link' | 'link-sent' | 'confirm-link' | 'request-reset' | 'reset-sent';
type Fields = { email: string; password: string; link: string };
type FieldErrors = Partial<Record<keyof Fields, string[]>>;

const emailFormSchema = z.object({ email: emailSchema });
const signInFormSchema = emailFormSchema.extend({ password: passwordSchema });
const createFormSchema = emailFormSchema.extend({ password: newPasswordSchema });

export type SignInScreenState = ReturnType<typeof useSignInScreen>;

export function useSignInScreen() {
  const { auth, storage, requestGoogleIdToken } = useServices();
  const { accountStore, modalStore } = useStores();
  const isOnline = useIsOnline();
  // The owner of an account usually signs in before studying, so a guest with progress is probably new.
  const hasProgress = useLearner((learner) => learner.dailyStats.getAll().length > 0);
  const [step, setStep] = useState<SignInStep>(hasProgress ? 'create' : 'sign-in');
  const [fields, setFields] = useState<Fields>({ email: '', password: '', link: '' });
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  const [pendingAction, setPendingAction] = useState<'submit' | 'google'>();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  function openStep(nextStep: SignInStep): void {
    setStep(nextStep);
    setFieldErrors({});
    setErrorMessage(undefined);
  }

  function changeField(name: keyof Fields, value: string): void {
    setFields((current) => ({ ...current, [name]: value }));
    setFieldErrors((current) => ({ ...current, [name]: undefined }));
  }

  async function runAction(action: 'submit' | 'google', request: () => Promise<void>): Promise<void> {
    openStep(step);
    setPendingAction(action);
    try {
      await request();
    } catch (error) {
      if (error instanceof z.ZodError) {
        const errors: FieldErrors = z.flattenError(error).fieldErrors;
        setFieldErrors(errors);
        // Focus scrolls the field into view, which on a small screen can be below the fold.
        (errors.email ? emailRef : passwordRef).current?.focus();
        return;
      }
      // The account may exist by now, and a link works only once.
      if (getErrorCode(error) === 'account/load-failed') {
        setStep('sign-in');
      }
      setErrorMessage(describeSignInError(error));
    } finally {
      setPendingAction(undefined);
    }
  }

  const linkSchema = z.string().trim().refine(auth.isSignInLink, 'Paste the whole link from the email.');
  const signInWithLink = (values: Partial<Fields>) =>
    accountStore.signIn({ method: 'link', ...emailFormSchema.extend({ link: linkSchema }).parse(values) });

  async function submitStep(): Promise<void> {
    switch (step) {
      case 'sign-in':
        return accountStore.signIn({ method: 'password', ...signInFormSchema.parse(fields) });
      case 'create':
        return accountStore.signIn({ method: 'new-password', ...createFormSchema.parse(fields) });
      case 'request-link': {
        const { email } = emailFormSchema.parse(fields);
        await storage.setItem(LINK_EMAIL_KEY, email);
        await auth.sendSignInLink(email);
        // The paste field opens empty, so it must not submit an earlier link.
        changeField('link', '');
        return setStep('link-sent');
      }
      case 'link-sent':
      case 'confirm-link':
        return signInWithLink(fields);
      case 'request-reset':
        await auth.sendPasswordReset(emailFormSchema.parse(fields).email);
        return setStep('reset-sent');
      case 'reset-sent':
        return setStep('sign-in');
    }
  }

  async function signInWithGoogle(): Promise<void> {
    const idToken = await requestGoogleIdToken?.();
    if (idToken) {
      await accountStore.signIn({ method: 'google', idToken });
    }
  }

  /** A link that was requested on another device needs its address typed again. */
  const openLink = useEffectEvent((link: string) =>
    runAction('submit', async () => {
      const email = await storage.getItem(LINK_EMAIL_KEY);
      setFields({ email: email ?? '', password: '', link });
      setStep('confirm-link');
      if (email !== null) {
        await signInWithLink({ email, link });
      }
    }),
  );

  useEffect(() => {
    function consumeLink(): void {
      const { signInLink } = accountStore.getState();
      if (signInLink !== null) {
        accountStore.setState({ signInLink: null });
        void openLink(signInLink);
      }
    }
    consumeLink();
    return accountStore.subscribe(consumeLink);
  }, [accountStore]);

  return {
    step,
    fields,
    fieldErrors,
    emailRef,
    passwordRef,
    errorMessage,
    pendingAction,
    isOnline,
    openStep,
    changeField,
    submit: () => {
      // The keyboard's return key submits even while the button is disabled.
      if (isOnline && pendingAction === undefined) {
        void runAction('submit', submitStep);
      }
    },
    signInWithGoogle: requestGoogleIdToken && (() => void runAction('google', signInWithGoogle)),
    close: modalStore.close,
  };
}
