import { getInitials } from './initials';

test.each([
  ['Priya Nair', 'PN'],
  ['Oak Street Homes', 'OS'],
  ['sam.reyes@mail.example', 'SR'],
  ['🎉 "élodie" O’Brien', 'ÉO'],
  ['Мария Иванова', 'МИ'],
  ['***', ''],
])('the initials of %s are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
