// Written by `npm run draw:pins`.
import draft from './draft.png';
import here from './here.png';
import needsCheck from './needsCheck.png';
import needsCheckCluster10 from './needsCheckCluster10.png';
import needsCheckCluster2 from './needsCheckCluster2.png';
import needsCheckCluster3 from './needsCheckCluster3.png';
import needsCheckCluster4 from './needsCheckCluster4.png';
import needsCheckCluster5 from './needsCheckCluster5.png';
import needsCheckCluster6 from './needsCheckCluster6.png';
import needsCheckCluster7 from './needsCheckCluster7.png';
import needsCheckCluster8 from './needsCheckCluster8.png';
import needsCheckCluster9 from './needsCheckCluster9.png';
import needsCheckSelected from './needsCheckSelected.png';
import verified from './verified.png';
import verifiedCluster10 from './verifiedCluster10.png';
import verifiedCluster2 from './verifiedCluster2.png';
import verifiedCluster3 from './verifiedCluster3.png';
import verifiedCluster4 from './verifiedCluster4.png';
import verifiedCluster5 from './verifiedCluster5.png';
import verifiedCluster6 from './verifiedCluster6.png';
import verifiedCluster7 from './verifiedCluster7.png';
import verifiedCluster8 from './verifiedCluster8.png';
import verifiedCluster9 from './verifiedCluster9.png';
import verifiedSelected from './verifiedSelected.png';
import warning from './warning.png';
import warningSelected from './warningSelected.png';

export const pinPictures = {
  draft,
  here,
  needsCheck,
  needsCheckCluster10,
  needsCheckCluster2,
  needsCheckCluster3,
  needsCheckCluster4,
  needsCheckCluster5,
  needsCheckCluster6,
  needsCheckCluster7,
  needsCheckCluster8,
  needsCheckCluster9,
  needsCheckSelected,
  verified,
  verifiedCluster10,
  verifiedCluster2,
  verifiedCluster3,
  verifiedCluster4,
  verifiedCluster5,
  verifiedCluster6,
  verifiedCluster7,
  verifiedCluster8,
  verifiedCluster9,
  verifiedSelected,
  warning,
  warningSelected,
};

export type PinName = keyof typeof pinPictures;
