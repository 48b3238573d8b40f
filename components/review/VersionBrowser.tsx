import { useState } from "react";
import { FlatList, View } from "react-native";

import { useOperation } from "@/components/modals/useOperation";
import { PageThumbnail } from "@/components/PageThumbnail";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import { useCurrentTime } from "@/contexts/useCurrentTime";
import type { EarlierVersion } from "@/offline/views";
import { describeVersion } from "@/utils/pageText";

import { PageViewer } from "./PageViewer";

interface VersionBrowserProps {
  /** At least one. */
  versions: EarlierVersion[];
  onRestore(version: EarlierVersion): Promise<void>;
}

export function VersionBrowser({ versions, onRestore }: VersionBrowserProps) {
  const [selected, setSelected] = useState(versions[0]);
  const { isBusy, runOperation } = useOperation();
  const now = useCurrentTime();

  return (
    <>
      <PageViewer page={selected} label={`Earlier version of page ${selected.pageNo}`} />
      <View className="gap-3 pb-4 pt-3">
        {versions.length > 1 && (
          <FlatList
            horizontal
            role="radiogroup"
            aria-label="Versions"
            data={versions}
            extraData={selected}
            className="grow-0"
            contentContainerClassName="grow justify-center gap-2 px-5"
            renderItem={({ item }) => (
              <Touchable
                role="radio"
                aria-checked={item === selected}
                aria-label={describeVersion(item, now)}
                className={`h-20 w-14 overflow-hidden rounded-lg border-[3px] ${item === selected ? "border-accent" : "border-rule"}`}
                onPress={() => setSelected(item)}
              >
                <PageThumbnail page={item} />
              </Touchable>
            )}
          />
        )}
        <AppText size="sm" color="muted" className="px-5 text-center">
          {describeVersion(selected, now)}
        </AppText>
        <Button
          label="Restore this version"
          icon="history"
          isBusy={isBusy}
          className="mx-5"
          onPress={() => runOperation(() => onRestore(selected))}
        />
      </View>
    </>
  );
}
