import { ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";

import { BottomSheet } from "./BottomSheet";

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isHidden?: boolean;
  onSelect(): void;
}

export interface MenuOptions {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

interface MenuProps extends MenuOptions {
  onClose(item: MenuItem | null): void;
}

export function Menu({ title, subtitle, items, onClose }: MenuProps) {
  const visibleItems = items.filter((item) => !item.isHidden);
  return (
    <BottomSheet title={title} subtitle={subtitle} onDismiss={() => onClose(null)}>
      <ScrollView
        className="grow-0"
        contentContainerClassName="gap-2 px-5 pb-5"
        alwaysBounceVertical={false}
      >
        {visibleItems.map((item) => (
          <Touchable
            key={item.label}

            className="min-h-14 flex-row items-center gap-4 rounded-xl bg-card px-4 py-2.5"
            onPress={() => onClose(item)}
          >
            <Icon name={item.icon} color="accent-text" />
            <View className="flex-1">
              <AppText font="semibold">{item.label}</AppText>
              {item.description !== undefined && (
                <AppText size="sm" color="muted">
                  {item.description}
                </AppText>
              )}
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
