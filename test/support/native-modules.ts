/**
 * Registers an Expo native module for each entry of `methodsByModuleName`, and returns the modules
 * by name. Call this before their packages are first imported.
 */
export function installNativeModules(methodsByModuleName: Record<string, object>) {
  const core = require('expo-modules-core');
  const modulesByName = new Map(
    Object.entries(methodsByModuleName).map(([name, methods]) => [
      name,
      Object.assign(new core.NativeModule(), methods, { __expo_module_name__: name }),
    ]),
  );
  const requireOtherModule = core.requireNativeModule;
  core.requireNativeModule = (name: string) => modulesByName.get(name) ?? requireOtherModule(name);
  return modulesByName;
}
