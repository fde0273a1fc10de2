import { join } from 'node:path';

/** @type {Record<string, string | undefined>} */
const FOLDERS = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};

/**
 * Where a Hermes package keeps this program for this machine, if its makers build one.
 * @param {string} packageFolder
 * @param {string} name
 */
export function hermesProgram(packageFolder, name) {
  const folder = FOLDERS[`${process.platform} ${process.arch}`];
  return folder && join(packageFolder, folder, process.platform === 'win32' ? `${name}.exe` : name);
}
