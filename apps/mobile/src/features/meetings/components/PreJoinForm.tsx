import { memo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  FormScreen,
  FormTextField,
  Header,
  OfflineBanner,
  SubmitButton,
  Text,
} from '@/shared/components';
import { useAppServices, useIsOnline } from '@/shared/hooks';
import type { MeetingAddress, MeetingPreview } from '@/shared/services/meetings';
import { useStyles } from '@/theme';

import { useJoinForm, type JoinValues } from '../hooks/useJoinForm';
import { usePreviewMedia } from '../hooks/usePreviewMedia';
import { useReportStageFrame } from '../hooks/useReportStageFrame';
import { useLanguageCoverage } from '../hooks/useSpeech';
import { getLanguageOptions } from '../utils/languageOptions';
import { CapturePreview } from './CapturePreview';
import { FormOptionField } from './FormOptionField';
import { PrivacyNote } from './PrivacyNote';
import { createStyles } from './styles/PreJoinForm.styles';

interface PreJoinFormProps {
  address: MeetingAddress;
  preview: MeetingPreview;
  onRefusal: (error: Error) => void;
}

interface CaptionLanguageFieldProps {
  control: Control<JoinValues>;
  address: MeetingAddress;
}

// Memoised, because rendering every language again on submit delays the join request.
const CaptionLanguageField = memo(function CaptionLanguageField({
  control,
  address,
}: CaptionLanguageFieldProps): ReactNode {
  const { t } = useTranslation('meetings');
  const coverage = useLanguageCoverage(address);
  return (
    <FormOptionField
      control={control}
      name="caption_lang"
      label={t('preJoin.captionLanguage')}
      options={getLanguageOptions('caption_lang', coverage)}
    />
  );
});

export const PreJoinForm = memo(function PreJoinForm({
  address,
  preview,
  onRefusal,
}: PreJoinFormProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const isGuest = useAppServices().meetings.isGuest(address);
  const isOnline = useIsOnline();
  const media = usePreviewMedia();
  const form = useJoinForm({ address, preview, previewMedia: media }, onRefusal);
  const name = useWatch({ control: form.control, name: 'guest_name' });
  useReportStageFrame({ isOverPreJoin: true });

  const header = (
    <>
      <Header backIcon="close" />
      <OfflineBanner isOffline={!isOnline} message={t('offline')} />
    </>
  );
  return (
    <FormScreen header={header}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" align="center" numberOfLines={3}>
          {preview.title}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {t('hostedBy', { name: preview.host_name })}
        </Text>
      </View>
      <CapturePreview media={media} name={name} />
      {isGuest && (
        <FormTextField
          control={form.control}
          name="guest_name"
          label={t('preJoin.name')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      {!preview.e2ee && <CaptionLanguageField control={form.control} address={address} />}
      <PrivacyNote meeting={preview} />
      <SubmitButton form={form} label={t('preJoin.join')} isDisabled={!isOnline} />
    </FormScreen>
  );
});
