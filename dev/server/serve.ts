import webpack from 'webpack';
import webpackMiddleware from 'webpack-dev-middleware';

import {listen} from '../../server/src/http/listen';
import {previewConfig} from '../preview/webpackConfig';
import {seedSampleData} from '../sample/seed';
import {devSettings} from '../settings';
import {createDevBackend, type DevStorage} from './devBackend';

/** Everything runs in this one process, so Ctrl-C stops it all. */
export async function serve(
  storage: DevStorage,
  {isNew}: {isNew: boolean},
): Promise<void> {
  const preview = webpackMiddleware(webpack(previewConfig('development')), {
    stats: 'errors-only',
  });
  const {app, context} = createDevBackend(storage, preview);
  const {port} = await listen(app, devSettings.port, devSettings.host);

  if (isNew) await seedSampleData(context);

  console.log('Building the preview…');
  preview.waitUntilValid(() =>
    console.log(`Hitoiki and its API are at http://localhost:${port}`),
  );
}
