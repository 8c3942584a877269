import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/shared/components';
import { usePlatform } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { LEGAL_DOCUMENT_NAMES, useLegalHtml, type LegalDocumentName } from '../hooks/useLegalHtml';
import { createStyles } from './styles/LegalDocuments.styles';

export function LegalDocuments(): ReactNode {
  const { t } = useTranslation('legal');
  const styles = useStyles(createStyles);
  const { HtmlView } = usePlatform().webView;
  const [selectedName, setSelectedName] = useState<LegalDocumentName>('terms');
  const html = useLegalHtml(selectedName);

  return (
    <View style={styles.container}>
      <View role="radiogroup" style={styles.chips}>
        {LEGAL_DOCUMENT_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`${name}.title`)}
            isSelected={name === selectedName}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </View>
      <View style={styles.document}>
        <HtmlView html={html} accessibilityLabel={t(`${selectedName}.title`)} />
      </View>
    </View>
  );
}
