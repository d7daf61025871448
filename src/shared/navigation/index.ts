import {useNavigation, type NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import type {ShareType} from '@keychime/protocol';
import type {IncomingFile, SharedContent} from '../services';

export type TabParamList = {
  Templates: undefined;
  Alarms: undefined;
  Desktop: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: {stepIndex: number} | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** Without `templateId` it creates a template, prepared for `shareType` if that is present. */
  TemplateEditor: {templateId?: string; shareType?: ShareType} | undefined;
  FillSheet: {
    templateId: string;
    content?: SharedContent;
    /** Entered text by blank key. */
    values?: Record<string, string>;
    /** `otherApp`: Paste-ready returns to it. `event`: `content` must not leave the phone. */
    origin?: 'otherApp' | 'event';
  };
  StarterTemplates: undefined;
  RecentlyDeleted: undefined;
  Keyboard: undefined;

  ShareTarget: {content: SharedContent};
  ImportExport: undefined;
  ImportPreview: {file: IncomingFile};
  Automation: undefined;

  AlarmSettings: undefined;
  AlarmDiagnostics: undefined;
  AlarmRinging: undefined;
  RunningLate: {eventTitle: string};
  Agenda: undefined;

  Pairing: {link: string} | undefined;
  PairedDesktop: {desktopId: string};
  SearchResult: {desktopId: string; resultId: string};
  Passes: undefined;
  PaidTier: undefined;

  Theme: undefined;
  Privacy: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

export function useStackScreenOptions(): NativeStackNavigationOptions {
  return {headerShown: false, animation: useReducedMotion() ? 'none' : 'default'};
}

export {useConfirmedExit} from './useConfirmedExit';
