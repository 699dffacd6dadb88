// The watch app's target, which @bacons/apple-targets adds to the Xcode project.
module.exports = {
  type: 'watch',
  name: 'VaktijaWatch',
  displayName: 'Vaktija',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../generated/branding/icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
