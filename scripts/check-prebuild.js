const { after, before, describe } = require('node:test');

const { NativeProject } = require('./native-project');
const { checkAndroidProject } = require('./prebuild-checks/android');
const { checkAndroidWidgets } = require('./prebuild-checks/android-widgets');
const { checkIosProject } = require('./prebuild-checks/ios');

const project = new NativeProject();
before(() => project.generateFiles());
after(() => project.removeFiles());

describe('iOS project', () => checkIosProject(project));
describe('Android project', () => checkAndroidProject(project));
describe('Android widgets', () => checkAndroidWidgets(project));
