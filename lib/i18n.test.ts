test.each([
  [1, '1 change hasn’t'],
  [2, '2 changes haven’t'],
])('a count of %d gets its plural form without Intl.PluralRules', (count, expectedText) => {
  const pluralRules = jest.replaceProperty(
    globalThis,
    'Intl',
    Object.create(Intl, { PluralRules: { value: undefined } }),
  );
  let text = '';

  jest.isolateModules(() => {
    text = jest.requireActual('./i18n').i18n.t('settings:signOut.waiting', { count });
  });
  pluralRules.restore();

  expect(text).toContain(expectedText);
});
