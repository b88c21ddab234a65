import type { ExpoConfig } from 'expo/config';
import manifest from './package.json' with { type: 'json' };

const config: ExpoConfig = {
  name: 'Online Kids Therapy',
  slug: 'online-kids-therapy',
  scheme: 'onlinekidstherapy',
  version: manifest.version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'org.onlinekidstherapy.app', supportsTablet: true },
  android: { package: 'org.onlinekidstherapy.app', allowBackup: false },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
};

export default config;
