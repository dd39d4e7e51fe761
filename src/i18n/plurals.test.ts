import { createI18n } from './createI18n';

test.each([
  [1, '1 project needs a visit', 'مشروع واحد بحاجة إلى زيارة'],
  [2, '2 projects need a visit', 'مشروعان بحاجة إلى زيارة'],
  [3, '3 projects need a visit', '3 مشاريع بحاجة إلى زيارة'],
  [11, '11 projects need a visit', '11 مشروعًا بحاجة إلى زيارة'],
  [100, '100 projects need a visit', '100 مشروع بحاجة إلى زيارة'],
])('the stale banner has the plural form for %i', (count, english, arabic) => {
  const texts = ['en', 'ar'].map(language =>
    createI18n(language).t('projects.list.staleBanner', { count }),
  );

  expect(texts).toEqual([english, arabic]);
});
