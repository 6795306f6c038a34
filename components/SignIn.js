import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { describeError, UnreachableError } from '../tools/api/errors';
import { useSession } from '../tools/contexts/SessionContext';
import { requireText } from '../tools/formRules';
import { useScreenSize } from '../tools/screenSize';
import Banner from './Common/Banner';
import Button from './Common/Button';
import EmailField from './Common/EmailField';
import FormTextField from './Common/FormTextField';
import PasswordField from './Common/PasswordField';
import Screen from './Common/Screen';
import { useBackHandler } from './Common/useBackHandler';
import PasswordResetSheet from './SignIn/PasswordResetSheet';
import Welcome from './SignIn/Welcome';

const SignIn = () => {
  const { signIn, createAccount, isExpired } = useSession();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const [error, setError] = useState(null);
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const [resetEmail, setResetEmail] = useState(null);
  const isSideBySide = useScreenSize().isLandscape;
  const form = useForm({
    defaultValues: { name: '', email: '', password: '' },
    shouldUnregister: true,
  });

  const submitForm = form.handleSubmit(async (values) => {
    setError(null);
    await (isNewAccount ? createAccount : signIn)(values).catch(setError);
  });

  const switchForm = () => {
    setError(null);
    form.clearErrors();
    setIsNewAccount(!isNewAccount);
  };
  useBackHandler(isNewAccount, switchForm);

  const showResetNotice = (email) => {
    setError(null);
    setResetEmail(email);
  };

  return (
    <Screen>
      <FormProvider {...form}>
        <View style={[styles.layout, isSideBySide && styles.sideBySide]}>
          <Welcome isFormLong={isNewAccount} />
          <View style={[styles.form, isSideBySide && styles.formColumn]}>
            {isExpired && (
              <Banner message="Your session has ended. Sign in again; everything on this device is safe." />
            )}
            {resetEmail && !isNewAccount && (
              <Banner
                icon="mail-outline"
                tone="success"
                message={`If ${resetEmail} has an account, a link is on its way. It works for an hour.`}
              />
            )}
            {isNewAccount && (
              <FormTextField
                name="name"
                label="Your name"
                rules={requireText('Enter your name.')}
                autoComplete="name"
              />
            )}
            <EmailField autoComplete="email" />
            <PasswordField isNew={isNewAccount} enterKeyHint="go" onSubmitEditing={submitForm} />
            {!isNewAccount && (
              <Button
                variant="plain"
                title="Forgot password?"
                onPress={() => setIsResettingPassword(true)}
                style={styles.resetButton}
              />
            )}
            {error && (
              <Banner
                tone="danger"
                message={describeError(error)}
                actionTitle="Retry"
                onAction={error instanceof UnreachableError ? submitForm : undefined}
              />
            )}
            <Button
              title={isNewAccount ? 'Create account' : 'Sign in'}
              isLoading={form.formState.isSubmitting}
              onPress={submitForm}
            />
            <Button
              variant="plain"
              title={isNewAccount ? 'I already have an account' : 'New here? Create an account'}
              onPress={switchForm}
            />
          </View>
        </View>
      </FormProvider>
      {isResettingPassword && (
        <PasswordResetSheet
          initialEmail={form.getValues('email')}
          onSent={showResetNotice}
          onClose={() => setIsResettingPassword(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  layout: { alignItems: 'center', gap: spacing.lg, marginVertical: 'auto' },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-evenly' },
  form: { width: '100%', maxWidth: 420, gap: spacing.lg },
  formColumn: { flexShrink: 1 },
  resetButton: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});

export default SignIn;
