import { TextInput, View } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";

import { Icon } from "./Icon";

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
  onSubmit(): void;
}

export function SearchField({ label, value, autoFocus, onChange, onSubmit }: SearchFieldProps) {
  const { colors, scheme } = useTheme();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxFontSizeMultiplier={2}
        // A line height would push the text off centre on iOS, so only the font size is set.
        className="min-h-12 rounded-xl bg-control py-2 pl-12 pr-4 font-sans text-[1rem] text-foreground"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit()}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" size={22} color="muted" />
      </View>
    </View>
  );
}
