import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '..');

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(projectRoot, ...segments);
}
