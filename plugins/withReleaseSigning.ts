import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const APPLY_STATEMENT = 'apply from: "../../plugins/release-signing.gradle"';

/** Signs Android releases with the upload key that the environment names. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(APPLY_STATEMENT)) {
      modResults.contents += `\n${APPLY_STATEMENT}\n`;
    }
    return gradleConfig;
  });

export default withReleaseSigning;
