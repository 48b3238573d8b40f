import { View } from "react-native";

import type { RootScreenProps } from "@/app/routes";
import { MissingPage } from "@/components/review/MissingPage";
import { PageActions } from "@/components/review/PageActions";
import { PageMenuButton } from "@/components/review/PageMenuButton";
import { PagePager } from "@/components/review/PagePager";
import { PageViewer } from "@/components/review/PageViewer";
import { usePageCorrections } from "@/components/review/usePageCorrections";
import { DetailHeader } from "@/components/ui/DetailHeader";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ToastOutlet } from "@/components/ui/ToastOutlet";
import { UnavailableScreen } from "@/components/UnavailableScreen";
import { useSession, useStudent } from "@/contexts/AccountContext";
import type { SessionView, StudentView } from "@/offline/views";
import { findSlotIndex, listPageSlots } from "@/utils/pageSlots";
import { formatPageName } from "@/utils/pageText";

export function PageReviewScreen({ navigation, route }: RootScreenProps<"PageReview">) {
  const { sessionId, studentId } = route.params;
  const session = useSession(sessionId);
  const student = useStudent(sessionId, studentId);

  if (session === undefined) return <UnavailableScreen subject="session" />;
  if (student === undefined) return <UnavailableScreen subject="student" />;
  return (
    <PageReview
      session={session}
      student={student}
      pageNo={route.params.pageNo}
      pageId={route.params.pageId}
      onShowPage={(pageNo, pageId) => navigation.setParams({ pageNo, pageId })}
    />
  );
}

interface PageReviewProps {
  session: SessionView;
  student: StudentView;
  pageNo: number;
  pageId: string | undefined;
  onShowPage(pageNo: number, pageId: string | undefined): void;
}

function PageReview({ session, student, pageNo, pageId, onShowPage }: PageReviewProps) {
  const corrections = usePageCorrections(session.exam.pageCount, student, onShowPage);
  const slots = listPageSlots(session.exam.pageCount, student.pages);
  const slotIndex = findSlotIndex(slots, pageNo, pageId);
  const slot = slots[slotIndex];
  const page = slot.pages.find(({ id }) => id === pageId) ?? slot.pages.at(-1);

  return (
    <Screen testID="page-review-screen">
      <DetailHeader
        title={slot.isExtra ? "Extra sheet" : `Page ${slot.pageNo}`}
        subtitle={student.displayName}
        action={page && <PageMenuButton student={student} page={page} corrections={corrections} />}
      />
      {page !== undefined && slot.pages.length > 1 && (
        <View className="px-5 pb-2">
          <SegmentedControl
            label="Copies of this page"
            options={slot.pages.map(({ id }, index) => ({ value: id, label: `Copy ${index + 1}` }))}
            value={page.id}
            onChange={(id) => onShowPage(slot.pageNo, id)}
          />
        </View>
      )}
      <View className="flex-1">
        {page === undefined ? (
          <MissingPage sessionId={session.id} studentId={student.id} pageNo={slot.pageNo} />
        ) : (
          <PageViewer page={page} label={`${formatPageName(page)} of ${student.displayName}`} />
        )}
        <ToastOutlet />
      </View>
      {page !== undefined && (
        <PageActions page={page} copies={slot.pages} corrections={corrections} />
      )}
      <PagePager
        page={page}
        slotIndex={slotIndex}
        slotCount={slots.length}
        onChange={(index) => onShowPage(slots[index].pageNo, slots[index].pages.at(-1)?.id)}
      />
    </Screen>
  );
}
