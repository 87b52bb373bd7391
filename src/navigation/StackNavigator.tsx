import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppSelector } from '../application/hooks';
import { selectPreferences } from '../application/selectors/records';
import { CardListScreen } from '../features/flashcards/CardListScreen';
import { FlashcardSessionScreen } from '../features/flashcards/FlashcardSessionScreen';
import { MockExamScreen } from '../features/mockExam/MockExamScreen';
import { MockResultScreen } from '../features/mockExam/MockResultScreen';
import { MockReviewScreen } from '../features/mockExam/MockReviewScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { ProScreen } from '../features/pro/ProScreen';
import { QuizScreen } from '../features/quiz/QuizScreen';
import { QuestionDetailScreen } from '../features/review/QuestionDetailScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { LicensesScreen } from '../features/settings/LicensesScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SummaryScreen } from '../features/summary/SummaryScreen';
import { WrongAnswersScreen } from '../features/summary/WrongAnswersScreen';
import { FocusedStoreProvider } from './FocusedStoreProvider';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** No screen is a native modal: on iOS one would cover the sheets and toasts. */
export function StackNavigator(): ReactNode {
  const reducedMotion = useReducedMotion();
  const onboarded = useAppSelector((state) => selectPreferences(state).onboardingCompleted);
  return (
    <Stack.Navigator
      initialRouteName={onboarded ? 'Tabs' : 'Onboarding'}
      screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
      screenOptions={{
        headerShown: false,
        animation: reducedMotion ? 'fade' : 'default',
        // A swipe to the right grades a card, so the back swipe starts only at the edge.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Quiz" component={QuizScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="WrongAnswers" component={WrongAnswersScreen} />
      <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
      <Stack.Screen name="FlashcardSession" component={FlashcardSessionScreen} />
      <Stack.Screen name="CardList" component={CardListScreen} />
      <Stack.Screen name="MockExam" component={MockExamScreen} />
      <Stack.Screen
        name="MockResult"
        component={MockResultScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="MockReview" component={MockReviewScreen} />
      <Stack.Screen name="Pro" component={ProScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
