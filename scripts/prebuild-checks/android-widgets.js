const assert = require('node:assert/strict');
const { it } = require('node:test');

const { AndroidConfig } = require('expo/config-plugins');

const ANDROID_WIDGETS = [
  { name: 'NextDeadline', columnCount: 2 },
  { name: 'UpcomingDeadlines', columnCount: 4 },
];
const APP_PROVIDER = 'com.dueline.widget.PrivateWidgetImageProvider';
const LIBRARY_DIRECTORY = 'node_modules/react-native-android-widget/android/src/main';
const LIBRARY_SOURCE_DIRECTORY = `${LIBRARY_DIRECTORY}/java/com/reactnativeandroidwidget`;
/** The library's code that PrivateWidgetImageProvider depends on, by file. */
const EXPECTED_LIBRARY_CODE = {
  'RNWidget.java': [
    '"widget_" + widgetId + "_mode_" + mode + ".png"',
    'new RemoteViews(appContext.getPackageName(), R.layout.rn_widget)',
    'setImageViewUri(R.id.rn_widget_image_light,',
    'setImageViewUri(R.id.rn_widget_image_dark,',
  ],
  'RNWidgetCollectionService.java': [
    '"_mode_" + mode + "_collection_" + collectionId + "_" + position + ".png"',
  ],
  'RNWidgetImageProvider.java': [
    'public class RNWidgetImageProvider',
    'appendPath(fileName + "?cacheKey=" + System.currentTimeMillis())',
  ],
};

/**
 * @param {import('../native-project').NativeProject} project
 * @returns {void}
 */
function checkAndroidWidgets(project) {
  for (const { name, columnCount } of ANDROID_WIDGETS) {
    const providerPath = `android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`;

    it(`registers the ${name} widget receiver`, async () => {
      const manifest = await project.readManifest('main');
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
      const receiverNames = application.receiver.map((receiver) => receiver.$['android:name']);

      assert.ok(receiverNames.includes(`.widget.${name}`));
    });

    it(`sizes ${name} at ${columnCount}×2 cells`, async () => {
      const { 'appwidget-provider': provider } = await project.readXml(providerPath);

      assert.equal(provider.$['android:targetCellWidth'], String(columnCount));
      assert.equal(provider.$['android:targetCellHeight'], '2');
    });

    it(`updates ${name} every 30 minutes`, async () => {
      const { 'appwidget-provider': provider } = await project.readXml(providerPath);

      assert.equal(provider.$['android:updatePeriodMillis'], '1800000');
    });
  }

  it("replaces each of the library's providers with the private one", async () => {
    const library = await project.readXml(`${LIBRARY_DIRECTORY}/AndroidManifest.xml`);
    const { manifest } = await project.readManifest('main');
    const expectedProviders = library.manifest.application[0].provider.flatMap(
      ({ $: attributes }) => {
        const authorities = { 'android:authorities': attributes['android:authorities'] };
        const libraryProvider = library.manifest.$.package + attributes['android:name'];
        return [
          { 'android:name': libraryProvider, ...authorities, 'tools:node': 'remove' },
          { 'android:name': APP_PROVIDER, ...authorities, 'android:exported': 'true' },
        ];
      },
    );

    const providers = manifest.application[0].provider.map((provider) => provider.$);

    assert.deepEqual(providers, expectedProviders);
  });

  it("includes the private provider's source", () => {
    const sourcePath = `android/app/src/main/java/${APP_PROVIDER.replaceAll('.', '/')}.java`;

    assert.match(project.readText(sourcePath), /^package com\.dueline\.widget;/);
  });

  it('lets the private provider look up the default launcher', async () => {
    const { manifest } = await project.readManifest('main');
    const categories = manifest.queries
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.category ?? [])
      .map((category) => category.$['android:name']);

    assert.ok(categories.includes('android.intent.category.HOME'));
  });

  for (const [fileName, expectedSnippets] of Object.entries(EXPECTED_LIBRARY_CODE)) {
    it(`finds the code that the private provider depends on in ${fileName}`, () => {
      const source = project.readText(`${LIBRARY_SOURCE_DIRECTORY}/${fileName}`);
      const missingSnippets = expectedSnippets.filter((snippet) => !source.includes(snippet));

      assert.deepEqual(missingSnippets, []);
    });
  }
}

module.exports = { checkAndroidWidgets };
