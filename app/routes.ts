import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { ShotIntent } from "@/rules/verdictTypes";

type StudentParams = { sessionId: string; studentId: string };

export type TabParamList = {
  Sessions: undefined;
  Uploads: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ClassList: { sessionId: string };
  HandBack: { sessionId: string };
  StudentCapture: StudentParams;
  Camera: StudentParams & { intent?: ShotIntent };
  /** `pageId` selects one of several captures with this `pageNo`: a duplicate or an extra sheet. */
  PageReview: StudentParams & { pageNo: number; pageId?: string };
  EarlierVersions: StudentParams & { pageNo: number };
  AdjustCorners: StudentParams & { pageNo: number; pageId: string };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<"Tabs">
>;
