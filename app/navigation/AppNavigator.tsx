import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type {Theme as NavigationTheme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import type {Theme} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {useAppSelector} from '../redux/hooks';
import {selectSettings} from '../redux/selectors/settings';
import {ConversationScreen} from '../screens/ConversationScreen';
import {EndSummaryScreen} from '../screens/EndSummaryScreen';
import {HistoryScreen} from '../screens/HistoryScreen';
import {HomeScreen} from '../screens/HomeScreen';
import {LanguagePickerScreen} from '../screens/LanguagePickerScreen';
import {MyVoiceScreen} from '../screens/MyVoiceScreen';
import {OnboardingScreen} from '../screens/OnboardingScreen';
import {PlansScreen} from '../screens/PlansScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {TranscriptScreen} from '../screens/TranscriptScreen';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({isDark, colors}: Theme): NavigationTheme {
  const defaults = isDark ? DarkTheme : DefaultTheme;
  return {
    ...defaults,
    colors: {
      ...defaults.colors,
      background: colors.page,
      primary: colors.primary,
    },
  };
}

export function AppNavigator() {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen
              name="LanguagePicker"
              component={LanguagePickerScreen}
            />
            <Stack.Screen
              name="Conversation"
              component={ConversationScreen}
              options={{
                animation: isMotionReduced ? 'none' : 'slide_from_bottom',
                gestureEnabled: false,
              }}
            />
            <Stack.Screen name="EndSummary" component={EndSummaryScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Transcript" component={TranscriptScreen} />
            <Stack.Screen name="MyVoice" component={MyVoiceScreen} />
            <Stack.Screen name="Plans" component={PlansScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
