// Replaces the debug key with which Expo's template signs a release. The settings are read when
// Gradle runs, so no generated file holds a password.
def settings = [
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
].collectEntries { name -> [name, System.getenv(name)] }
def missingNames = settings.findAll { !it.value }.keySet()

def releaseSigning = android.signingConfigs.create('release')
android.buildTypes.release.signingConfig = releaseSigning
if (missingNames.isEmpty()) {
    // A relative path starts at the repository's root.
    releaseSigning.storeFile = rootDir.parentFile.toPath().resolve(settings.ANDROID_KEYSTORE_PATH).toFile()
    releaseSigning.storePassword = settings.ANDROID_KEYSTORE_PASSWORD
    releaseSigning.keyAlias = settings.ANDROID_KEY_ALIAS
    releaseSigning.keyPassword = settings.ANDROID_KEY_PASSWORD
}

def releaseTaskPaths = ['packageRelease', 'packageReleaseBundle'].collect { project.path + ':' + it }
gradle.taskGraph.whenReady { graph ->
    if (!missingNames.isEmpty() && releaseTaskPaths.any { graph.hasTask(it) }) {
        throw new GradleException("A release build requires the environment variables ${missingNames.join(', ')}.")
    }
}
