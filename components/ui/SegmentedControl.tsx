import { View } from "react-native";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-xl bg-card">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            // Two options share the width equally. More keep their own widths, and may wrap.
            className={`grow p-1 ${options.length === 2 ? "basis-0" : ""}`}
            onPress={() => onChange(option.value)}
          >
            <View
              className={`min-h-11 justify-center rounded-lg px-2 ${isSelected ? "bg-accent-tint" : "bg-transparent"}`}
            >
              <AppText
                font="semibold"
                color={isSelected ? "accent-text" : "foreground"}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
