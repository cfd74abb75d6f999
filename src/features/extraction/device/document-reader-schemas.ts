import { z } from 'zod';

// These are apart from the reader, which start-up evaluates, so that zod loads only on first use.

const pointSchema = z.object({ x: z.number(), y: z.number() });
const sizeSchema = z.object({ width: z.number(), height: z.number() });

export const recognizedPageSchema = sizeSchema.extend({
  lines: z.array(
    z.object({
      text: z.string(),
      confidence: z.number(),
      corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
    }),
  ),
});

export const textLayerSchema = sizeSchema.extend({
  fragments: z.array(sizeSchema.extend({ text: z.string(), left: z.number(), top: z.number() })),
});
