const { version } = require('@platazo/frontend/package.json');

module.exports = {
  name: 'Platazo',
  slug: 'platazo-preview',
  version,
  platforms: ['web'],
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: '../../frontend/assets/mark.png' },
};
