/** Every `…At` field in the data model is a Unix time in milliseconds. */
export type Subject = {
  id: string;
  name: string;
  color: string;
  createdAt: number;
  updatedAt: number;
  /** True while the subject is beyond the Free limit: readable and deletable, but not studied. */
  isLocked: boolean;
};
