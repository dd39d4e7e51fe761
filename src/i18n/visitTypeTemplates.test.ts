import { itemLabelInputSchema } from '../domain/visitInput';
import { visitTypeInputSchema } from '../domain/visitTypes';
import { createI18n } from './createI18n';
import { listVisitTypeTemplates } from './visitTypeTemplates';

test.each(['en', 'ar'])(
  'the %s templates pass the editor’s validation unchanged',
  language => {
    const templates = listVisitTypeTemplates(createI18n(language).t);

    expect(templates).toHaveLength(3);
    for (const { name, labels } of templates) {
      expect(visitTypeInputSchema.parse({ name })).toEqual({ name });
      expect(itemLabelInputSchema.array().parse(labels)).toEqual(labels);
    }
  },
);
