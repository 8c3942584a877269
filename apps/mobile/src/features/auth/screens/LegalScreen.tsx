import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, Header } from '@/shared/components';

import { LegalDocuments } from '../components/LegalDocuments';

export function LegalScreen(): ReactNode {
  const { t } = useTranslation('legal');
  return (
    <FormScreen header={<Header title={t('title')} />}>
      <LegalDocuments />
    </FormScreen>
  );
}
