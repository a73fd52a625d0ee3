const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's 6 MB cap, which a worker's records would pass within her first years. */
module.exports = function withStorageCap(config, { megabytes }) {
	return withGradleProperties(config, (gradle) => {
		gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradle.modResults,
			'AsyncStorage_db_size_in_MB',
			String(megabytes),
		);
		return gradle;
	});
};
