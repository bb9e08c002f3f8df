import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type RouteParams = {
  TimerList: undefined;
  /** `notice` says why the editor opened, when the user did not ask for it. */
  TimerEditor: { notice?: string };
  TaskPicker: undefined;
  TaskEditor: undefined;
  ContactPicker: undefined;
  AppPicker: undefined;
  Countdown: { timerId: string };
  /** With `timerId`, only that timer's runs are listed. */
  RunLog: { timerId?: string };
  Permissions: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<RouteParams>>();
