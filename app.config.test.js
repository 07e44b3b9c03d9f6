import { PALETTES } from '@/theme/colors';

import appConfig from './app.config';

describe('app.config.js', () => {
  it('gives the splash screen the background of each theme', () => {
    const [, splashOptions] = appConfig.plugins.find(
      (plugin) => Array.isArray(plugin) && plugin[0] === 'expo-splash-screen',
    );

    expect(splashOptions).toMatchObject({
      backgroundColor: PALETTES.light.background,
      dark: { backgroundColor: PALETTES.dark.background },
    });
  });

  it("uses the theme's accent as the primary color", () => {
    expect(appConfig.primaryColor).toBe(PALETTES.light.accent.solid);
  });
});
