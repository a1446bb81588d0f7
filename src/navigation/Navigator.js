import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary, useReducedMotion, useTheme, useWording } from '../components/ui/index.js';
import { CalculatorScreen } from '../screens/CalculatorScreen.js';
import { FailedScreen } from '../screens/FailedScreen.js';
import { FormulasScreen } from '../screens/FormulasScreen.js';
import { GraphScreen } from '../screens/GraphScreen.js';
import { HomeScreen } from '../screens/HomeScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { TabBar } from './TabBar.js';
import { linking } from './linking.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const guarded = ({ children, navigation }) => (
  <ErrorBoundary
    fallback={(retry) => (
      <FailedScreen onRetry={retry} onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined} />
    )}
  >
    {children}
  </ErrorBoundary>
);

function Tabs() {
  const { t } = useWording();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={{ title: t('ui.home.title'), icon: 'home' }} />
      <Tab.Screen
        name="Formulas"
        component={FormulasScreen}
        options={{ title: t('ui.module.formulas'), icon: 'book' }}
      />
      <Tab.Screen name="Graph" component={GraphScreen} options={{ title: t('ui.module.graph'), icon: 'analytics' }} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('ui.settings.title'), icon: 'options' }}
      />
    </Tab.Navigator>
  );
}

export function Navigator() {
  const { t } = useWording();
  const { colors, dark, rtl } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.background } };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      direction={rtl ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('ui.appName') }}
    >
      <Stack.Navigator screenLayout={guarded} screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="PushedSettings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
