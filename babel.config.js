module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    // The wheel picker imports five functions from the barrel file, which Metro would bundle whole.
    [
      'import',
      {
        libraryName: 'date-fns',
        libraryDirectory: '',
        camel2DashComponentName: false,
        transformToDefaultImport: false,
      },
    ],
  ],
};
