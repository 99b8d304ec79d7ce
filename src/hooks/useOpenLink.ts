import {useTranslation} from 'react-i18next';

import {showToast} from '@/modals/showToast';
import {useServices} from '@/services/useServices';

/** The result says whether another app took the address. */
export function useOpenLink() {
  const {t} = useTranslation();
  const {links} = useServices();

  return async (url: string): Promise<boolean> => {
    try {
      await links.open(url);
      return true;
    } catch {
      showToast(t('common.cannotOpenLink'));
      return false;
    }
  };
}
