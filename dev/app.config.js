const config = require('../app.config');

/** Metro and the development server speak plain HTTP on the local network. */
const NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true };

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, NSAppTransportSecurity } },
  web: { output: 'single' },
};
