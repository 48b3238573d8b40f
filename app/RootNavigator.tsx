import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";

import { TabBar } from "@/components/TabBar";
import { type Theme, useTheme } from "@/contexts/ThemeContext";

import type { RootStackParamList, TabParamList } from "./routes";
import { AdjustCornersScreen } from "./screens/AdjustCornersScreen";
import { CameraScreen } from "./screens/CameraScreen";
import { ClassListScreen } from "./screens/ClassListScreen";
import { EarlierVersionsScreen } from "./screens/EarlierVersionsScreen";
import { HandBackScreen } from "./screens/HandBackScreen";
import { PageReviewScreen } from "./screens/PageReviewScreen";
import { StudentCaptureScreen } from "./screens/StudentCaptureScreen";
import { AccountScreen } from "./tabs/AccountScreen";
import { SessionsScreen } from "./tabs/SessionsScreen";
import { UploadsScreen } from "./tabs/UploadsScreen";

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors["accent-text"],
      background: colors.page,
      card: colors.page,
      text: colors.foreground,
      border: colors.rule,
      notification: colors.failed,
    },
  };
}

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Sessions" component={SessionsScreen} />
      <Tab.Screen name="Uploads" component={UploadsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const theme = useTheme();
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, animationTypeForReplace: "push" }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ClassList" component={ClassListScreen} />
        <Stack.Screen name="HandBack" component={HandBackScreen} />
        <Stack.Screen name="StudentCapture" component={StudentCaptureScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        {/* The swipe-back gesture of iOS would compete with panning a page or dragging a corner. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen name="PageReview" component={PageReviewScreen} />
          <Stack.Screen name="EarlierVersions" component={EarlierVersionsScreen} />
          <Stack.Screen
            name="AdjustCorners"
            component={AdjustCornersScreen}
            options={{ gestureEnabled: false }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
