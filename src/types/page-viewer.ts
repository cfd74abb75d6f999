export type PageViewerProps = {
  /** A displayable URI from `ImageStore.resolveUri`. */
  imageUri: string;
  title: string;
  onClose: () => void;
};
