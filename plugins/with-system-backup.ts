import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

/** AsyncStorage's database. One `include` rule excludes every file that it does not name. */
const INCLUDE_RULE = '<include domain="database" path="RKStorage" />';

/** Android 11 and earlier. */
const BACKUP_RULES = `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`;

/** Android 12 and later. */
const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULE}</cloud-backup>
  <device-transfer>${INCLUDE_RULE}</device-transfer>
</data-extraction-rules>`;

/**
 * The exclusion is an attribute of the directory, which expo-file-system cannot set. Each launch
 * therefore creates the directory before the first download can, and the app deletes only its files.
 */
const EXCLUDE_AUDIO_SWIFT = `    do {
      var audioDirectory = URL.documentsDirectory.appendingPathComponent("audio", isDirectory: true)
      try FileManager.default.createDirectory(at: audioDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try audioDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents/audio from the backup: %@", error.localizedDescription)
    }`;

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const xmlDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(path.join(xmlDirectory, 'backup_rules.xml'), BACKUP_RULES);
      await writeFile(path.join(xmlDirectory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return mod;
    },
  ]);

const withAndroidRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    attributes['android:fullBackupContent'] = '@xml/backup_rules';
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const withIosAsyncStorageIncluded: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

const withIosAudioExcluded: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_AUDIO_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'exclude-audio-from-backup',
      comment: '//',
    }).contents;
    return mod;
  });

/** Puts AsyncStorage in the system backup, and keeps downloads and the secure store out of it. */
const withSystemBackup: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidRuleFiles,
    withAndroidRuleReferences,
    withIosAsyncStorageIncluded,
    withIosAudioExcluded,
  ]);

export default withSystemBackup;
