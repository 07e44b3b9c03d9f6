it('can be imported on Android', () => {
  expect(() => require('./ios-widget-host')).not.toThrow();
});
