import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { MIN_PASSWORD_LENGTH } from '@/domain/account/account-fields';

import type { SignInScreenState } from '../hooks/use-sign-in-screen';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInFields({
  step,
  fields,
  fieldErrors,
  emailRef,
  passwordRef,
  changeField,
  submit,
}: SignInScreenState) {
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const hasPassword = step === 'sign-in' || step === 'create';
  if (step === 'reset-sent') {
    return null;
  }
  if (step === 'link-sent') {
    return (
      <TextField
        {...VERBATIM_INPUT}
        label="Link from the email"
        keyboardType="url"
        returnKeyType="go"
        error={fieldErrors.link?.[0]}
        onChangeText={(text) => changeField('link', text)}
        onSubmitEditing={submit}
      />
    );
  }
  return (
    <>
      <TextField
        // An opened link fills in the stored address, which an uncontrolled field shows only when it mounts.
        key={fields.link}
        {...VERBATIM_INPUT}
        ref={emailRef}
        label="Email"
        keyboardType="email-address"
        autoComplete="email"
        returnKeyType={hasPassword ? 'next' : 'go'}
        submitBehavior={hasPassword ? 'submit' : 'blurAndSubmit'}
        defaultValue={fields.email}
        error={fieldErrors.email?.[0]}
        onChangeText={(text) => changeField('email', text)}
        onSubmitEditing={hasPassword ? () => passwordRef.current?.focus() : submit}
      />
      {hasPassword && (
        <TextField
          {...VERBATIM_INPUT}
          ref={passwordRef}
          label="Password"
          placeholder={step === 'create' ? `${MIN_PASSWORD_LENGTH}+ characters` : undefined}
          secureTextEntry={!isPasswordShown}
          autoComplete={step === 'create' ? 'new-password' : 'current-password'}
          returnKeyType="go"
          defaultValue={fields.password}
          error={fieldErrors.password?.[0]}
          onChangeText={(text) => changeField('password', text)}
          onSubmitEditing={submit}
          trailing={
            <IconButton
              icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordShown ? 'Hide password' : 'Show password'}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          }
        />
      )}
    </>
  );
}
