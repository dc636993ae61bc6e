import { render, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';

import { HighlightedText } from './highlighted-text';

function renderHighlighted(text: string, terms: string[]) {
  render(
    <Text>
      <HighlightedText text={text} terms={terms} />
    </Text>,
  );
}

it('marks a term in any letter case', () => {
  renderHighlighted('Your stay in Lisbon', ['lisbon']);

  expect(screen.getByText('Lisbon')).toBeOnTheScreen();
});

it('treats a term as text, not as a pattern', () => {
  renderHighlighted('Notes on C++ (draft)', ['c++ (']);

  expect(screen.getByText('C++ (')).toBeOnTheScreen();
});
