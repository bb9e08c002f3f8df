export type Files = {
  exists(uri: string): Promise<boolean>;
  /** Copies `sourceUri` to a new file in the document directory, and returns its URI. */
  copyToDocuments(sourceUri: string): Promise<string>;
  /** Does nothing when the file does not exist. */
  remove(uri: string): Promise<void>;
};
