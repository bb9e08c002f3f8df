import { File, Paths } from "expo-file-system";
import { files } from "../files";

// jest-expo backs expo-file-system with the library's in-memory file system.
jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

function createCachedImage() {
  const image = new File(Paths.cache, "picked.png");
  image.write("pixels");
  return image;
}

test("a copy is in the document directory and keeps its extension", async () => {
  const copy = new File(await files.copyToDocuments(createCachedImage().uri));

  expect(copy.uri).toBe(Paths.document.uri + copy.name);
  expect(copy.extension).toBe(".png");
});

test("a copy outlasts its source", async () => {
  const image = createCachedImage();
  const copyUri = await files.copyToDocuments(image.uri);

  image.delete();

  expect(await files.exists(copyUri)).toBe(true);
});

test("two copies of one source are separate files", async () => {
  const { uri } = createCachedImage();

  expect(await files.copyToDocuments(uri)).not.toBe(
    await files.copyToDocuments(uri)
  );
});

test("a removed file no longer exists", async () => {
  const { uri } = createCachedImage();

  await files.remove(uri);

  expect(await files.exists(uri)).toBe(false);
});

test("removing a missing file resolves", async () => {
  const { uri } = new File(Paths.document, "missing.png");

  await expect(files.remove(uri)).resolves.toBeUndefined();
});
