import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ApplicationFields } from './ApplicationFields';
import { NewCodeSheet } from './NewCodeSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, spacing } from '../../constants/theme';
import { useKeyboardHeight } from '../../context/KeyboardContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { parseApplication } from '../../domain/accountInput';
import { useApiRequest } from '../../hooks/useApiRequest';

const EMPTY_VALUES = { name: '', registrationNo: '', sectors: [] };

export function ApplyScreen({ navigation, route }) {
  const { email, code: verifiedCode } = route.params;
  const { t } = useTranslation('auth');
  const { apiClient } = useServices();
  const { signIn } = useSession();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const scrollViewRef = useRef(null);
  const fieldsOffsetRef = useRef(0);
  const [values, setValues] = useState(EMPTY_VALUES);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [isCodeExpired, setIsCodeExpired] = useState(false);
  const { sendRequest, isPending, errorMessage } = useApiRequest();
  const { fields, errors } = parseApplication(values);

  useDiscardPrompt(
    navigation,
    Object.values(values).some((value) => value.length > 0),
  );

  async function submitApplication(code) {
    try {
      signIn(await apiClient.submitApplication({ email, code, ...fields }));
    } catch (error) {
      if (error.code !== 'account_exists') throw error;
      // The response to an earlier submission was lost, or an owner has added the address since.
      signIn(await apiClient.verifyCode(email, code));
    }
  }

  function handleSubmitError(error) {
    if (error.code !== 'invalid_code') throw error;
    setIsCodeExpired(true);
  }

  function handleIntroductionLayout({ nativeEvent: { layout } }) {
    fieldsOffsetRef.current = layout.y + layout.height;
  }

  function scrollToFields() {
    scrollViewRef.current.scrollTo({ y: fieldsOffsetRef.current });
  }

  function handleViewportLayout() {
    if (isKeyboardOpen) scrollToFields();
  }

  function handleSubmit() {
    Keyboard.dismiss();
    setAreErrorsVisible(true);
    if (errors) scrollToFields();
    else sendRequest(() => submitApplication(verifiedCode).catch(handleSubmitError));
  }

  return (
    <Screen
      ref={scrollViewRef}
      onLayout={handleViewportLayout}
      header={<ScreenHeader title={t('apply.title')} onBack={navigation.goBack} />}
      footer={
        <>
          {errorMessage && <Notice message={errorMessage} />}
          <Button label={t('apply.submit')} isLoading={isPending} onPress={handleSubmit} />
        </>
      }
    >
      <View style={styles.introduction} onLayout={handleIntroductionLayout}>
        <AppText role="heading" variant="heading">
          {t('apply.heading')}
        </AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {t('apply.reviewNote')}
        </AppText>
      </View>
      <ApplicationFields
        values={values}
        errors={areErrorsVisible ? errors : undefined}
        onChange={(changes) => setValues({ ...values, ...changes })}
      />
      <AppText variant="small" color={colors.textSecondary}>
        {t('apply.description', { email })}
      </AppText>
      {isCodeExpired && (
        <NewCodeSheet
          email={email}
          onSubmit={submitApplication}
          onClose={() => setIsCodeExpired(false)}
        />
      )}
    </Screen>
  );
}

function useDiscardPrompt(navigation, hasInput) {
  const { t } = useTranslation('auth');
  const { confirm } = useServices();

  usePreventRemove(hasInput, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('apply.discardTitle'),
      message: t('apply.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('apply.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
