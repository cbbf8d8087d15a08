import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Side} from '../types/conversation';

export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  LanguagePicker: {side: Side};
  Conversation: undefined;
  EndSummary: undefined;
  History: undefined;
  Transcript: {sessionId: string};
  MyVoice: undefined;
  Plans: undefined;
  Settings: undefined;
};

export type ScreenProps<Route extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Route>;
