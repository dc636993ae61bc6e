import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { typography } from '@/constants/theme';
import { renderScreen } from '@/test/render';

import { CardBody } from './card-body';

const PREVIEW = 'The rest of the email.';

function renderPreview(lineCount: number) {
  renderScreen(<CardBody isCompact summary="" preview={PREVIEW} controls={null} />);
  const height = lineCount * typography.body.lineHeight * Dimensions.get('window').fontScale;
  fireEvent(screen.getByText(PREVIEW), 'layout', { nativeEvent: { layout: { height } } });
}

test('the preview ends on a whole line', () => {
  renderPreview(2.5);

  expect(screen.getByText(PREVIEW)).toHaveProp('numberOfLines', 2);
});

test('a summary without room for its panel replaces the preview', () => {
  renderScreen(<CardBody isCompact summary="The summary." preview={PREVIEW} controls={null} />);

  fireEvent(screen.getByText('The summary.'), 'layout', {
    nativeEvent: { layout: { height: 20 } },
  });

  expect(screen.getByText('The summary.')).toBeOnTheScreen();
  expect(screen.queryByText(PREVIEW)).toBeNull();
});

test('the preview is left out when less than a line fits', () => {
  renderPreview(0.5);

  expect(screen.queryByText(PREVIEW)).toBeNull();
});
