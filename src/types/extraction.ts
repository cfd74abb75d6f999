export type ImageStore = {
  /** Returns a displayable URI for a stored image's relative path. */
  resolveUri: (path: string) => Promise<string>;
  /** Paths that do not exist are ignored. */
  deleteImages: (paths: readonly string[]) => Promise<void>;
};

export type ExtractionServices = {
  imageStore: ImageStore;
};
