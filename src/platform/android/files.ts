import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import type { Files } from "../files";

export const files: Files = {
  exists: async (uri) => new File(uri).exists,
  async copyToDocuments(sourceUri) {
    const source = new File(sourceUri);
    const copy = new File(Paths.document, randomUUID() + source.extension);
    await source.copy(copy);
    return copy.uri;
  },
  async remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
