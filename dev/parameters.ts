import { z } from 'zod';

const permission = z.enum(['granted', 'denied']).default('granted');

const parametersSchema = z.object({
  data: z.enum(['empty', 'demo', 'long', 'large']).default('empty'),
  locale: z.string().min(1).optional(),
  location: z.enum(['granted', 'denied', 'timeout']).default('granted'),
  camera: permission,
  notifications: permission,
  maps: z.enum(['available', 'missing']).default('available'),
  now: z
    .string()
    // A query string decodes the plus sign of an offset as a space.
    .transform(text => text.replace(' ', '+'))
    .pipe(z.iso.datetime({ offset: true, local: true }))
    .optional(),
});

export type PreviewQuery = z.input<typeof parametersSchema>;
export type PreviewParameters = z.output<typeof parametersSchema>;

export function parseParameters(queryString: string): PreviewParameters {
  const result = parametersSchema.safeParse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
  if (!result.success) {
    throw new Error(`Invalid URL parameter\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
