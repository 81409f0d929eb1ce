import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { z } from "zod";
import { PhotoField } from "@/components/files/photo-field";
import { SubmitSection } from "@/components/form/submit-section";
import { useApiForm } from "@/components/form/use-api-form";
import { initializeTranslations } from "../i18n/translations";
import { createTemporaryFile, deleteTemporaryFiles, presentFile } from "./device-files";
import {
  copyToDurableFile,
  deleteDurableFile,
  findDurableFileUri,
  readDurableText,
  writeDurableText,
} from "./durable-files";
import { pickPhoto } from "./pick-photo";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
}));

const CONTENT = { bytes: new Uint8Array([1, 2, 3]), fileName: "sheet.pdf", contentType: "application/pdf" };

it("replaces a stored text, and keeps it when a later write fails", async () => {
  expect(await readDurableText("schedule.json")).toBeUndefined();
  for (const text of ["first", "Muñoz"]) await writeDurableText("schedule.json", text);

  jest.spyOn(File.prototype, "write").mockRejectedValueOnce(new Error("ENOSPC"));
  await expect(writeDurableText("schedule.json", "third")).rejects.toThrow("ENOSPC");
  expect(await readDurableText("schedule.json")).toBe("Muñoz");
});

it("keeps a copied photo in the document directory after the cache is emptied", async () => {
  const { uri } = await createTemporaryFile(CONTENT);
  await copyToDurableFile(uri, "photo.jpeg");
  await deleteTemporaryFiles();
  expect(new File(uri).exists).toBe(false);

  const storedUri = await findDurableFileUri("photo.jpeg");
  expect(storedUri).toContain(Paths.document.uri);
  expect([...(await new File(storedUri).bytes())]).toEqual([1, 2, 3]);
  await deleteDurableFile("photo.jpeg");
  expect(await findDurableFileUri("photo.jpeg")).toBeUndefined();
});

it("shares a downloaded file under its name and type", async () => {
  await presentFile(await createTemporaryFile(CONTENT));
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/sheet\.pdf$/),
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

it.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])("limits the longer side of a %i x %i photo", async (width, height, expectedResizeCalls) => {
  const saveAsync = jest.fn(async () => ({ uri: "file:///small.jpeg" }));
  const context = { resize: jest.fn(), renderAsync: async () => ({ saveAsync }) };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri: "file:///large.heic", width, height }] });

  expect(await pickPhoto("camera")).toMatchObject({ uri: "file:///small.jpeg", type: "image/jpeg" });
  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

it("explains a refused camera permission and still saves the form", async () => {
  const onSubmit = jest.fn();
  function ReceiptForm() {
    const form = useApiForm({ schema: z.object({ photo: z.unknown() }), defaultValues: { photo: null }, onSubmit });
    return (
      <>
        <PhotoField control={form.control} name="photo" label="Receipt" />
        <SubmitSection form={form} />
      </>
    );
  }
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await initializeTranslations();
  render(<ReceiptForm />);

  fireEvent.press(screen.getByText("Take photo"));
  await screen.findByText(/No permission for the camera/);
  fireEvent.press(screen.getByText("Save"));
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ photo: null }, expect.any(String)));
});
