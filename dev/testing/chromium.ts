import type {LaunchOptions} from '@playwright/test';
import which from 'which';

import {devSettings} from '../settings';

const executablePath =
  devSettings.chromiumPath ||
  which.sync('chromium', {nothrow: true}) ||
  which.sync('chromium-browser', {nothrow: true});

export const chromiumOptions: LaunchOptions = executablePath
  ? {executablePath}
  : {channel: 'chrome'};
