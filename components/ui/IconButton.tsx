import { BUTTON_VARIANTS, type ButtonVariant } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = "secondary",
  isBusy = false,
  isDisabled = false,
  onPress,
}: IconButtonProps) {
  const { fillClass, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={`h-12 w-12 items-center justify-center rounded-xl ${fillClass}`}
      onPress={() => onPress()}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={26} color={color} />}
    </Touchable>
  );
}
