import { useMemo } from "react";

import { type OpenModal, useModal } from "@/contexts/ModalContext";
import type { StudentView } from "@/offline/views";
import { describeOperationError } from "@/utils/errorText";

import { Dialog, type DialogContent, type DialogOptions } from "./Dialog";
import { Menu, type MenuItem, type MenuOptions } from "./Menu";
import { PageNumberPicker, type PageNumberPickerOptions } from "./PageNumberPicker";
import { StudentPicker, type StudentPickerOptions } from "./StudentPicker";

function createDialogs(openModal: OpenModal) {
  function showDialog<Result>(options: DialogOptions<Result>): Promise<Result | null> {
    return openModal<Result>(options.title, (close) => <Dialog {...options} onClose={close} />);
  }

  async function confirmAction({
    confirmLabel,
    ...content
  }: DialogContent & { confirmLabel: string }): Promise<boolean> {
    const actions = [
      { label: confirmLabel, value: true },
      { label: "Cancel", value: false },
    ];
    return (await showDialog({ ...content, actions })) === true;
  }

  async function showError(error: unknown): Promise<void> {
    await showDialog({
      ...describeOperationError(error),
      icon: "error-outline",
      tone: "failed",
      actions: [{ label: "OK", value: null }],
    });
  }

  async function showMenu(options: MenuOptions): Promise<void> {
    const item = await openModal<MenuItem>(options.title, (close) => (
      <Menu {...options} onClose={close} />
    ));
    item?.onSelect();
  }

  function pickPageNo(options: PageNumberPickerOptions): Promise<number | null> {
    return openModal<number>(options.title, (close) => (
      <PageNumberPicker {...options} onClose={close} />
    ));
  }

  function pickStudent(options: StudentPickerOptions): Promise<StudentView | null> {
    return openModal<StudentView>(options.title, (close) => (
      <StudentPicker {...options} onClose={close} />
    ));
  }

  return { showDialog, confirmAction, showError, showMenu, pickPageNo, pickStudent };
}

/** Returns stable functions that open a modal and resolve when it closes: to null if dismissed. */
export function useDialogs() {
  const openModal = useModal();
  return useMemo(() => createDialogs(openModal), [openModal]);
}
