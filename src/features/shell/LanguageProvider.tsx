import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { ENGLISH, getLanguage, setLanguage } from '@/core/language';
import { t } from '@/core/message';
import { loadLanguage, selectLanguageCode } from '@/locales/languages';
import { useServices } from '@/services/services';
import { showToast } from '@/ui/overlay/toast';
import { Spinner } from '@/ui/Spinner';

export const LanguageCodeContext = createContext(ENGLISH.code);

interface LanguageProviderProps {
  /** Undefined follows the device. */
  chosenCode?: string;
  children: ReactNode;
}

/** Sets the interface language, and renders `children` once its catalog has loaded. */
export function LanguageProvider({ chosenCode, children }: LanguageProviderProps): ReactElement {
  const { languageTags, setDocumentLanguage } = useServices();
  const requestedCode = selectLanguageCode([chosenCode, ...languageTags]);
  const [activeCode, setActiveCode] = useState(
    requestedCode === getLanguage().code ? requestedCode : null,
  );
  useEffect(() => {
    let isCurrent = true;
    void loadLanguage(requestedCode)
      .catch(() => {
        showToast({
          message: t('The language could not be loaded. Connect, then reopen the app.'),
        });
        return getLanguage();
      })
      .then((language) => {
        if (!isCurrent) return;
        setLanguage(language);
        setDocumentLanguage(language.code);
        setActiveCode(language.code);
      });
    return () => void (isCurrent = false);
  }, [requestedCode, setDocumentLanguage]);
  if (activeCode === null) return <Spinner />;
  return <LanguageCodeContext value={activeCode}>{children}</LanguageCodeContext>;
}
