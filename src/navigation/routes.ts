import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DeckId } from '../domain/items';
import type { ReviewTab } from '../domain/review';

type SessionParams = { sessionId: string };

export type TabParamList = {
  Home: undefined;
  Topics: undefined;
  Review: { tab: ReviewTab } | undefined;
  Cards: undefined;
  Exam: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Quiz: SessionParams;
  Summary: SessionParams;
  WrongAnswers: SessionParams;
  /** With `sessionId`, the screen marks the answer given in that session. */
  QuestionDetail: { questionId: string; sessionId?: string };
  FlashcardSession: SessionParams;
  CardList: { deck: DeckId };
  MockExam: SessionParams;
  MockResult: SessionParams;
  MockReview: SessionParams;
  Pro: undefined;
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
