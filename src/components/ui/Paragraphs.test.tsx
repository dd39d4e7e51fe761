import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { Paragraphs } from './Paragraphs';

const ARABIC_LINE = 'تم فحص العمود C-12.';
const ENGLISH_LINE = 'Check slab (level 2).';

test.each(['en', 'ar'])(
  'each line takes the direction of its content in the %s interface',
  locale => {
    renderComponent(
      <Paragraphs>{`${ARABIC_LINE}\n${ENGLISH_LINE}`}</Paragraphs>,
      { locale },
    );
    expect(screen.getByText(ARABIC_LINE)).toHaveStyle({
      direction: 'rtl',
      writingDirection: 'rtl',
    });
    expect(screen.getByText(ENGLISH_LINE)).toHaveStyle({
      direction: 'ltr',
      writingDirection: 'ltr',
    });
  },
);

test('a line with no letters follows the interface', () => {
  renderComponent(<Paragraphs>120</Paragraphs>, { locale: 'ar' });
  expect(screen.getByText('120')).toHaveStyle({ direction: 'rtl' });
});
