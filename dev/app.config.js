require('tsx/cjs');

const release = require('../app.config.ts').default;

// Native projects are built from the repository's root, so this config needs no icons or plugins.
module.exports = {
  ...release,
  icon: undefined,
  android: { package: release.android.package },
  plugins: [],
  extra: { contactEmail: release.extra.contactEmail ?? 'team@highground.test' },
};
