import { z } from 'zod';

import { replaceUnstorableCharacters } from '@/lib/storable-text';

/** A typed field as it is stored: trimmed, with each run of whitespace reduced to one space. */
export const singleLineSchema = z
  .string()
  .overwrite(replaceUnstorableCharacters)
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .trim();
