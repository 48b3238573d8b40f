import { useState } from "react";
import { FlatList, View } from "react-native";

import { StudentRow } from "@/components/StudentRow";
import { AppText } from "@/components/ui/AppText";
import { SearchField } from "@/components/ui/SearchField";
import { useSession } from "@/contexts/AccountContext";
import type { StudentView } from "@/offline/views";
import { searchStudents, sortPendingFirst } from "@/utils/studentSearch";

import { BottomSheet } from "./BottomSheet";

export interface StudentPickerOptions {
  sessionId: string;
  title: string;
  subtitle?: string;
  excludedStudentId?: string;
  /** Opens the keyboard at once. */
  autoFocus?: boolean;
}

interface StudentPickerProps extends StudentPickerOptions {
  onClose(student: StudentView | null): void;
}

export function StudentPicker({
  sessionId,
  title,
  subtitle,
  excludedStudentId,
  autoFocus,
  onClose,
}: StudentPickerProps) {
  const session = useSession(sessionId);
  const [query, setQuery] = useState("");
  const candidates = session?.students.filter((student) => student.id !== excludedStudentId) ?? [];
  const matches = searchStudents(sortPendingFirst(candidates), query);

  function selectOnlyMatch() {
    const match =
      matches.length === 1
        ? matches[0]
        : matches.find(({ rosterNo }) => rosterNo === Number(query));
    if (match !== undefined) onClose(match);
  }

  return (
    <BottomSheet title={title} subtitle={subtitle} isFullHeight onDismiss={() => onClose(null)}>
      <View className="px-5 pb-3">
        <SearchField
          label="Name or number"
          value={query}
          autoFocus={autoFocus}
          onChange={setQuery}
          onSubmit={selectOnlyMatch}
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(student) => student.id}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="gap-2 px-5 pb-5"
        renderItem={({ item }) => (
          <StudentRow student={item} pageCount={session?.exam.pageCount ?? 0} onPress={onClose} />
        )}
        ListEmptyComponent={
          <AppText color="muted" className="py-6 text-center">
            No student matches. Try part of the name, or the roster number.
          </AppText>
        }
      />
    </BottomSheet>
  );
}
