import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { BrandMark } from '@/shared/ui/brand-mark';
import { Button } from '@/shared/ui/button';
import { IconButton } from '@/shared/ui/icon-button';
import { Panes, useHasTwoPanes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/ui/tokens';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { EnableStep } from './enable-step';
import { LanguagesStep } from './languages-step';
import { ONBOARDING_STORE } from './onboarding-store';
import { StepIndicator } from './step-indicator';
import { SwitchStep } from './switch-step';
import { useSystemActions } from './use-system-actions';
import { VocabularyStep } from './vocabulary-step';
import { WelcomeCard } from './welcome-card';

// In a shorter window, the welcome card would push the step's instructions out of view.
const WELCOME_CARD_MIN_WINDOW_HEIGHT = 700;

const STEPS = [
  { name: 'enable', Content: EnableStep },
  { name: 'switch', Content: SwitchStep },
  { name: 'languages', Content: LanguagesStep },
  { name: 'vocabulary', Content: VocabularyStep },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const store = usePersistedStore(ONBOARDING_STORE);
  const stepIndex = Math.min(usePersistedState(ONBOARDING_STORE).stepIndex, STEPS.length - 1);
  const { name, Content } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const isSystemStep = name === 'enable' || name === 'switch';
  const systemActions = useSystemActions();
  const systemAction = isSystemStep ? systemActions[name] : undefined;
  const hasTwoPanes = useHasTwoPanes();
  // A short window's footer ends the content, which would put the main action below every language.
  const { isShort } = useContentLayout();
  const { height, fontScale } = useWindowDimensions();
  const hasWelcomeCard =
    isSystemStep && (hasTwoPanes || height >= WELCOME_CARD_MIN_WINDOW_HEIGHT * fontScale);

  const goForward = (): void =>
    void store.update(() => ({ isComplete: isLastStep, stepIndex: isLastStep ? stepIndex : stepIndex + 1 }));

  const goBack = useCallback((): boolean => {
    if (stepIndex > 0) void store.update((state) => ({ ...state, stepIndex: stepIndex - 1 }));
    return stepIndex > 0;
  }, [store, stepIndex]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', goBack);
      return () => subscription.remove();
    }, [goBack]),
  );

  const mainAction = systemAction ?? { label: t(isLastStep ? 'finish' : 'continue'), onPress: goForward };
  const header = (
    <View style={styles.header}>
      {stepIndex === 0 ? (
        <BrandMark size={MIN_TOUCH_SIZE} />
      ) : (
        <IconButton icon="arrow-left" label={t('common:back')} onPress={goBack} />
      )}
      <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
      <View style={styles.skip}>
        {(systemAction || isLastStep) && (
          <Button label={t(isLastStep ? 'skip' : 'later')} variant="text" isCompact onPress={goForward} />
        )}
      </View>
      {isShort && <Button {...mainAction} isCompact />}
    </View>
  );

  return (
    <Screen
      key={name}
      width="wide"
      header={header}
      footer={!isShort && <Button {...mainAction} />}
      testID="onboarding-screen"
    >
      {hasWelcomeCard ? (
        <View style={hasTwoPanes && styles.centered}>
          <Panes start={<WelcomeCard stepName={name} />} end={<Content />} />
        </View>
      ) : (
        <Content />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  // Keeps the indicator's width from step to step.
  skip: { minWidth: 72 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
