import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/render';

import { Avatar } from './avatar';

const HIDDEN = { includeHiddenElements: true };

test('a picture is drawn over the initials, which remain as its fallback', () => {
  renderScreen(<Avatar name="Priya Nair" pictureUrl="https://photos.example/priya" />);

  expect(screen.getByTestId('avatar-picture', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText('PN', HIDDEN)).toBeOnTheScreen();
});

test('without a picture no image is rendered', () => {
  renderScreen(<Avatar name="Priya Nair" pictureUrl={null} />);

  expect(screen.queryByTestId('avatar-picture', HIDDEN)).toBeNull();
});
