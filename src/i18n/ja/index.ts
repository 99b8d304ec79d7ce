import {account} from './account';
import {common} from './common';
import {contributing} from './contributing';
import {notices} from './notices';
import {spots} from './spots';

export const ja = {
  ...common,
  ...spots,
  ...contributing,
  ...account,
  ...notices,
};
