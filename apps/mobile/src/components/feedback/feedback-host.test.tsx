import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { initializeTranslations } from "@/services/i18n/translations";
import { requestConfirmation } from "@/store/feedback-store";
import { Dialog } from "../ui";
import { FeedbackHost } from "./feedback-host";

it("shows a confirmation over an open dialog, without a sibling modal on iOS", async () => {
  await initializeTranslations();
  render(
    <>
      <Dialog title="Tools" onDismiss={jest.fn()} />
      <FeedbackHost />
    </>,
  );
  let confirmation;
  await act(async () => {
    confirmation = requestConfirmation({ title: "Delete?", message: "", confirmLabel: "Delete" });
  });

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 1 : 2);
  await act(async () => fireEvent.press(screen.getByText("Delete")));
  expect(await confirmation).toBe(true);
});
