import {
  createContext,
  type PropsWithChildren,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

/** Keeps the field above an error message in view. */
const FIELD_HEIGHT_ALLOWANCE = 220;

const ErrorViewsContext = createContext<Set<View> | null>(null);

type ErrorScrollAreaProps = PropsWithChildren<{
  /** Each increase scrolls to the topmost error among the children. */
  rejectedSubmitCount: number;
  scrollToOffset(offset: number): void;
  style?: StyleProp<ViewStyle>;
}>;

/** Wraps a form that starts at the top of its scroll view. */
export function ErrorScrollArea({
  rejectedSubmitCount,
  scrollToOffset,
  style,
  children,
}: ErrorScrollAreaProps) {
  const areaRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  const scrollToFirstError = useEffectEvent(async (area: View) => {
    const offsets = await Promise.all(
      [...errorViews].map((view) => measureOffset(view, area))
    );
    if (offsets.length > 0)
      scrollToOffset(
        Math.max(0, Math.min(...offsets) - FIELD_HEIGHT_ALLOWANCE)
      );
  });

  useEffect(() => {
    if (rejectedSubmitCount > 0 && areaRef.current)
      scrollToFirstError(areaRef.current);
  }, [rejectedSubmitCount]);

  return (
    <View ref={areaRef} collapsable={false} style={style}>
      <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
    </View>
  );
}

/** Returns a ref that registers an error message with the enclosing `ErrorScrollArea`. */
export function useErrorViewRef() {
  const errorViews = use(ErrorViewsContext);
  return useCallback(
    (view: View) => {
      errorViews?.add(view);
      return () => void errorViews?.delete(view);
    },
    [errorViews]
  );
}

function measureOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) =>
    view.measureLayout(ancestor, (_left, top) => resolve(top))
  );
}
