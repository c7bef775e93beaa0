// The second Expo project root. It only serves JavaScript; native builds use the root's app.json.

const { name, slug, scheme, version, orientation } = require('../app.json').expo;

module.exports = {
  expo: { name, slug, scheme, version, orientation, platforms: ['ios', 'android', 'web'] },
};
