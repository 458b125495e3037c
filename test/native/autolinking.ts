import { runNode } from './commands';

function runAutolinking(command, platform) {
  const script = require.resolve('expo/bin/autolinking');
  return JSON.parse(runNode([script, command, '--platform', platform, '--json']));
}

/** The React Native and Expo modules that a build links. Only Android has `sourceDirectories`. */
export function listLinkedPackages(platform) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  // The Podfile resolves Expo modules for the platform `apple`.
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  return [
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      sourceDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      sourceDirectories: projects.map((project) => project.sourceDir),
    })),
  ];
}
