import type { Files } from "@/platform/files";
import type { StringMap } from "./fake-store";

export type FakeFiles = ReturnType<typeof createFakeFiles>;

/** `documents` maps the URI of each file in the document directory to its content. */
export function createFakeFiles(
  generateId: () => string,
  documents: StringMap = new Map()
) {
  const cachedUris = new Set<string>();

  const files: Files = {
    exists: async (uri) =>
      cachedUris.has(uri) || documents.get(uri) !== undefined,
    async copyToDocuments(sourceUri) {
      if (!(await files.exists(sourceUri)))
        throw new Error(`sourceUri "${sourceUri}" does not exist`);
      // A fragment makes a new URI that an `Image` can still load.
      const uri = `${sourceUri}#${generateId()}`;
      documents.set(uri, "image");
      return uri;
    },
    async remove(uri) {
      cachedUris.delete(uri);
      documents.delete(uri);
    },
  };
  return { ...files, cachedUris, documents };
}
