const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

function findManifestReferenceId(project) {
  const [referenceId] = Object.entries(project.pbxFileReferenceSection()).find(([, reference]) =>
    reference.path?.includes(MANIFEST_NAME),
  );
  return referenceId;
}

function addManifestToWidgetTarget(project) {
  const [targetId, target] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
  // The phase exists when prebuild runs on an existing project.
  if (target.buildPhases.some(({ comment }) => comment === 'Resources')) return;

  // Passing the path to addBuildPhase would share the app target's PBXBuildFile between two phases.
  const { buildPhase } = project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId);
  const buildFile = {
    uuid: project.generateUuid(),
    fileRef: findManifestReferenceId(project),
    basename: MANIFEST_NAME,
    group: 'Resources',
  };
  project.addToPbxBuildFileSection(buildFile);
  buildPhase.files.push({ value: buildFile.uuid, comment: `${MANIFEST_NAME} in Resources` });
}

/**
 * Copies the app's privacy manifest into the widget extension, which reads UserDefaults and gets no
 * manifest from expo-widgets. List it before withSleepWidget: mods run in reverse order.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    addManifestToWidgetTarget(modConfig.modResults);
    return modConfig;
  });
};
