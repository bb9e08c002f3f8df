import { StyleSheet } from "react-native";
import { type ColorName, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type IconButtonProps = TouchableProps & {
  icon: string;
  label: string;
  color?: ColorName;
  size?: number;
};

export function IconButton({
  icon,
  label,
  color,
  size = 20,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      pressedScale={0.88}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
