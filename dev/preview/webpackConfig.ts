import path from 'node:path';

import HtmlWebpackPlugin from 'html-webpack-plugin';
import webpack, {type Configuration} from 'webpack';

const ROOT = path.join(__dirname, '../..');
const here = (file: string) => path.join(__dirname, file);

/** The project's own code, and the libraries that ship JSX or worklets. */
const NEEDS_BABEL =
  /^(?!.*node_modules)|node_modules[\\/]react-native-(root-toast|root-siblings|css-interop|reanimated|worklets|gesture-handler)[\\/]/;

const page = (filename: string, chunk: string) =>
  new HtmlWebpackPlugin({
    filename,
    chunks: [chunk],
    template: here('page.html'),
  });

export function previewConfig(
  mode: 'development' | 'production',
): Configuration {
  return {
    mode,
    context: ROOT,
    entry: {app: here('app/main.tsx'), panel: here('panel/main.tsx')},
    output: {path: path.join(ROOT, 'dev/dist', mode), publicPath: '/'},
    devtool: mode === 'development' && 'cheap-module-source-map',
    cache: {
      type: 'filesystem',
      name: mode,
      buildDependencies: {config: [__filename]},
    },
    optimization: {minimize: false},
    performance: false,
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      // Libraries have .web.js files of their own. The app has none.
      extensions: ['.web.js', '.js', '.ts', '.tsx'],
    },
    module: {
      rules: [
        {test: /\.m?js$/, resolve: {fullySpecified: false}},
        {
          test: /\.(js|tsx?)$/,
          include: NEEDS_BABEL,
          loader: 'babel-loader',
          options: {
            configFile: false,
            cwd: ROOT,
            envName: mode,
            sourceType: 'unambiguous',
            presets: [
              [
                'module:@react-native/babel-preset',
                {disableImportExportTransform: true, enableBabelRuntime: false},
              ],
              'nativewind/babel',
            ],
            plugins: [['module-resolver', {cwd: ROOT, alias: {'@': './src'}}]],
          },
        },
        {
          test: /\.css$/,
          use: [
            'style-loader',
            'css-loader',
            {
              loader: 'postcss-loader',
              options: {postcssOptions: {plugins: ['tailwindcss']}},
            },
          ],
        },
        {test: /\.(png|woff2)$/, type: 'asset/resource'},
      ],
    },
    plugins: [
      new webpack.DefinePlugin({
        __DEV__: mode === 'development',
        'process.env': JSON.stringify({NODE_ENV: mode}),
      }),
      page('index.html', 'panel'),
      page('app.html', 'app'),
    ],
  };
}
