const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { default: plist } = require('@expo/plist');
const { IOSConfig, XML } = require('expo/config-plugins');

const { runExpo } = require('./run-expo');

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];

/** The output of `expo prebuild` in a temporary directory. Methods take paths relative to it. */
class NativeProject {
  #directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dueline-prebuild-'));

  /** @returns {void} */
  generateFiles() {
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(this.#directory, input), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(REPOSITORY_ROOT, 'node_modules'),
      path.join(this.#directory, 'node_modules'),
      'junction',
    );
    runExpo(['prebuild', '--no-install'], this.#directory);
  }

  /** @returns {void} */
  removeFiles() {
    fs.rmSync(this.#directory, { recursive: true });
  }

  /**
   * @param {string} filePath
   * @returns {string}
   */
  readText(filePath) {
    return fs.readFileSync(path.join(this.#directory, filePath), 'utf8');
  }

  /**
   * @param {string} filePath
   * @returns {import('@expo/plist').PlistObject}
   */
  readPlist(filePath) {
    return plist.parse(this.readText(filePath));
  }

  /**
   * @param {string} filePath
   * @returns {Promise<XML.XMLObject>} Each element has its attributes under `$`.
   */
  readXml(filePath) {
    return XML.parseXMLAsync(this.readText(filePath));
  }

  /**
   * @param {'main' | 'release'} sourceSet
   * @returns {Promise<import('expo/config-plugins').AndroidManifest>}
   */
  readManifest(sourceSet) {
    return this.readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  }

  /**
   * @param {'main' | 'release'} sourceSet
   * @returns {Promise<{ requested: string[], blocked: string[] }>} Sorted permission names.
   */
  async readPermissions(sourceSet) {
    const { manifest } = await this.readManifest(sourceSet);
    const requested = [];
    const blocked = [];
    for (const { $: attributes } of manifest['uses-permission']) {
      const names = attributes['tools:node'] === 'remove' ? blocked : requested;
      names.push(attributes['android:name']);
    }
    return { requested: requested.sort(), blocked: blocked.sort() };
  }

  /**
   * @param {string} targetName
   * @returns {Record<string, string>}
   */
  readReleaseSettings(targetName) {
    const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(this.#directory);
    const options = { targetName, buildConfiguration: 'Release' };
    return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject, options).buildSettings;
  }

  /**
   * @param {string} targetName
   * @param {string} phaseType An Xcode object type, such as `PBXResourcesBuildPhase`.
   * @returns {string[]} Entries in the form "<file name> in <phase name>".
   */
  listBuildFiles(targetName, phaseType) {
    const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(this.#directory);
    const [, target] = IOSConfig.Target.findNativeTargetByName(xcodeProject, targetName);
    const phasesById = xcodeProject.hash.project.objects[phaseType];
    return target.buildPhases
      .flatMap((phase) => phasesById[phase.value]?.files ?? [])
      .map((file) => file.comment);
  }
}

module.exports = { NativeProject };
