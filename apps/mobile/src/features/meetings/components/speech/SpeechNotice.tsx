import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components';
import { getLanguageName } from '@/shared/utils';
import { useStyles } from '@/theme';

import { useLanguageCoverage, useMeetingSpeech } from '../../hooks/useSpeech';
import { findSpeechProblem } from '../../utils/speechProblem';
import type { RoomSectionProps } from '../Room';
import { createStyles } from './styles/CaptionsPanel.styles';

export function SpeechNotice({ session, snapshot, onOpenSheet }: RoomSectionProps): ReactNode {
  const { t } = useTranslation('speech');
  const styles = useStyles(createStyles);
  const { status } = useMeetingSpeech(session);
  const problem = findSpeechProblem(snapshot, status, useLanguageCoverage(session.context.address));
  if (!problem) return null;

  const changeAction = { label: t('problems.change'), onPress: () => onOpenSheet('spoken_lang') };
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={t(`problems.${problem}`, { language: getLanguageName(snapshot.self.spoken_lang) })}
      action={problem === 'spokenLanguage' ? changeAction : undefined}
      style={styles.notice}
    />
  );
}
