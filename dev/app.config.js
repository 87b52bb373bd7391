const { version } = require('../package.json');

// The slug and scheme match the root's, so that a development build of the root opens this project.
module.exports = {
  name: 'Kasane',
  slug: 'kasane',
  scheme: 'kasane',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};
