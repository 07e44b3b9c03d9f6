it('can be imported on iOS', () => {
  expect(() => require('./android-widget-host')).not.toThrow();
});
