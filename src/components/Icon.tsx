import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type IconProps = { name: string; size?: number; color?: ColorName };

/** A decorative FontAwesome 6 solid glyph. Its control or a text beside it carries the meaning. */
export function Icon({ name, size = 16, color = "secondary" }: IconProps) {
  return (
    <FontAwesome6
      name={name}
      solid
      size={size}
      color={useColors()[color]}
      aria-hidden
    />
  );
}
