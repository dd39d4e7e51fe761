import { z } from 'zod';
import { photoSchema } from './entities';
import { parseOptionalText } from './textInput';

export const captionInputSchema = z.object({
  caption: parseOptionalText(photoSchema.shape.caption),
});
