// Adds one build-time check to app.json: a release must have an HTTPS API address.

function isReleaseBuild() {
  const easProfile = process.env.EAS_BUILD_PROFILE;
  return easProfile ? easProfile !== 'development' : process.env.NODE_ENV === 'production';
}

module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (isReleaseBuild() && !/^https:\/\/[^\s/]+/.test(apiUrl)) {
    throw new Error(`A release needs an https:// address in EXPO_PUBLIC_API_URL, got "${apiUrl}".`);
  }
  return config;
};
