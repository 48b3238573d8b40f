import { AppText, type TextColor } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

export const BUTTON_VARIANTS = {
  primary: { fillClass: "bg-accent", color: "on-fill" },
  secondary: { fillClass: "bg-control", color: "foreground" },
  destructive: { fillClass: "bg-failed-tint", color: "failed-text" },
  /** The two variants for use on the amber warning banner. */
  bannerPrimary: { fillClass: "bg-on-fill", color: "on-failed" },
  bannerSecondary: { fillClass: "bg-black/10", color: "on-fill" },
} satisfies Record<string, { fillClass: string; color: TextColor }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

interface ButtonProps {
  label: string;
  /** Overrides `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = "primary",
  icon,
  trailingIcon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  className = "",
  onPress,
}: ButtonProps) {
  const { fillClass, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 ${isCompact ? "min-h-12" : "min-h-14"} ${fillClass} ${className}`}
      onPress={() => onPress()}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon !== undefined && <Icon name={icon} size={22} color={color} />}
      <AppText
        size={isCompact ? "base" : "lg"}
        font="semibold"
        color={color}
        numberOfLines={3}
        className="shrink text-center"
      >
        {label}
      </AppText>
      {trailingIcon !== undefined && <Icon name={trailingIcon} size={22} color={color} />}
    </Touchable>
  );
}
