import webpack from 'webpack';

import {previewConfig} from './webpackConfig';

/** Writes the preview to disk, and returns its folder. */
export function buildPreview(
  mode: 'development' | 'production',
): Promise<string> {
  return new Promise((resolve, reject) => {
    webpack(previewConfig(mode), (error, stats) => {
      if (!stats || stats.hasErrors())
        reject(error ?? new Error(stats?.toString('errors-only')));
      else resolve(stats.compilation.compiler.outputPath);
    });
  });
}
