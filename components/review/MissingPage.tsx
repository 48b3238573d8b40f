import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";

import type { RootNavigation } from "@/app/routes";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

interface MissingPageProps {
  sessionId: string;
  studentId: string;
  pageNo: number;
}

export function MissingPage({ sessionId, studentId, pageNo }: MissingPageProps) {
  const navigation = useNavigation<RootNavigation>();
  return (
    <ScrollView contentContainerClassName="grow px-5">
      <EmptyState
        icon="photo-camera"
        title={`Page ${pageNo} is missing`}
        message="Turn to it in the booklet and capture it."
      >
        <Button
          label={`Capture page ${pageNo}`}
          onPress={() => navigation.navigate("Camera", { sessionId, studentId })}
        />
        <Button
          label="Earlier versions"
          variant="secondary"
          onPress={() => navigation.navigate("EarlierVersions", { sessionId, studentId, pageNo })}
        />
      </EmptyState>
    </ScrollView>
  );
}
