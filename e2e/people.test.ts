import assert from 'node:assert/strict';
import { checkAccessibility } from './support/accessibility';
import { testJourney } from './support/preview';

for (const [locale, projectName, personName] of [
  ['en', 'Pump Station 3', 'Khalid Nasser'],
  ['ar', 'محطة الضخ 3', 'خالد ناصر'],
] as const) {
  testJourney(
    `links a new person, finds them by phone and deletes them, in ${locale}`,
    { data: 'demo', locale },
    async ({ page, t }) => {
      const getButton = (name: string) =>
        page.getByRole('button', { name }).last();
      const getField = (name: string) => page.getByRole('textbox', { name });

      await getButton(projectName).click();
      await getButton(t('people.link.title')).click();
      await page.getByRole('searchbox').fill(personName);
      await getButton(t('people.link.addNew')).click();
      await getField(t('people.role.label')).fill('Surveyor');
      await getField(t('people.form.phone')).fill('٠٠٩٦٦ ٥٥ ٧٦٥ ٤٣٢١');
      await checkAccessibility(page);
      await getButton(t('people.form.saveAndLink')).click();
      await page.getByText('+966 55 765 4321').waitFor();

      await getButton(t('common.actions.back')).click();
      await page.getByRole('tab', { name: t('common.tabs.people') }).click();
      await checkAccessibility(page);
      await page
        .getByRole('searchbox', { name: t('people.search') })
        .fill('0557654321');
      await getButton(personName).click();
      await getButton(t('people.delete.action')).click();
      const dialog = page.getByRole('dialog');
      assert((await dialog.innerText()).includes(projectName));

      await dialog
        .getByRole('button', { name: t('common.actions.delete') })
        .click();
      await page.getByText(t('people.noResults.title')).waitFor();
    },
  );
}
