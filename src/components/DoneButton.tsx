import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { goBack } from './navigation';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Closes the screen. It starts disabled, because it replaces the button that showed a result, and
 * a double tap would skip that result.
 */
export function DoneButton(): ReactElement {
  const { t } = useTranslation();
  const [isDisabled, setIsDisabled] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Button label={t('common.done')} isDisabled={isDisabled} onPress={goBack} />;
}
