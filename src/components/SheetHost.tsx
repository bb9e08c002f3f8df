import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, RADIUS, SPACING } from "@/constants/theme";
import {
  type Sheet,
  useOverlayActions,
  useSheet,
} from "@/context/overlay-store";
import { useBackHandler } from "@/hooks/use-back-handler";
import { createStylesHook } from "@/hooks/use-theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Columns } from "./Columns";
import { IconTile } from "./IconTile";
import { ListItem } from "./ListItem";
import { Touchable, WIDE_PRESSED_SCALE } from "./Touchable";

/** Shows the menu or confirmation that the overlay store holds. */
export function SheetHost() {
  const sheet = useSheet();
  return sheet && <OpenSheet key={sheet.id} sheet={sheet} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
    />
  );
}

function OpenSheet({ sheet }: { sheet: Sheet }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overlayActions = useOverlayActions();
  const closeSheet = () => overlayActions.closeSheet(sheet.id);

  useBackHandler(closeSheet);
  useEffect(() => Keyboard.dismiss(), []);

  function chooseAction(action: () => void) {
    closeSheet();
    action();
  }

  return (
    <Animated.View
      exiting={FadeOut.duration(150)}
      role="dialog"
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        enablePanDownToClose
        topInset={insets.top}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={closeSheet}
      >
        <BottomSheetScrollView
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        >
          <View style={styles.heading}>
            <AppText variant="header" role="heading">
              {sheet.title}
            </AppText>
            {sheet.message !== undefined && (
              <AppText color="secondary">{sheet.message}</AppText>
            )}
          </View>

          {sheet.kind === "menu" &&
            sheet.items.map(
              ({ icon, label, description, isDestructive, onPress }) => (
                <Touchable
                  key={label}
                  aria-label={label}
                  accessibilityHint={description}
                  pressedScale={WIDE_PRESSED_SCALE}
                  onPress={() => chooseAction(onPress)}
                >
                  <ListItem
                    leading={
                      <IconTile
                        icon={icon}
                        tone={isDestructive ? "error" : "neutral"}
                      />
                    }
                    title={label}
                    titleColor={isDestructive ? "error" : "text"}
                    subtitle={description}
                    style={styles.item}
                  />
                </Touchable>
              )
            )}

          {sheet.kind === "confirmation" && (
            <View style={styles.buttons}>
              <Columns>
                <Button
                  label={sheet.cancelLabel ?? "Cancel"}
                  variant="secondary"
                  onPress={closeSheet}
                />
                <Button
                  label={sheet.confirmLabel}
                  ignoresSecondTap
                  variant={sheet.isDestructive ? "destructive" : "primary"}
                  onPress={() => chooseAction(sheet.onConfirm)}
                />
              </Columns>
            </View>
          )}
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { backgroundColor: colors.card, borderRadius: RADIUS.sheet },
  handle: { width: 36, backgroundColor: colors.tertiary },
  heading: {
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  item: { paddingHorizontal: GUTTER },
  buttons: { paddingHorizontal: GUTTER, paddingTop: SPACING.md },
}));
