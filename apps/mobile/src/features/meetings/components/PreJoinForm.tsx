import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  FormScreen,
  FormTextField,
  Header,
  OfflineBanner,
  SubmitButton,
  Text,
} from '@/shared/components';
import { useAppServices, useIsOnline } from '@/shared/hooks';
import type { MeetingAddress, MeetingPreview } from '@/shared/services/meetings';
import { sizes, useStyles } from '@/theme';

import { useJoinForm, usePreviewMedia } from '../hooks/usePreJoin';
import { useLanguageCoverage } from '../hooks/useSpeech';
import { getLanguageOptions } from '../utils/languageOptions';
import { CaptureButton, FlipCameraButton } from './CaptureButton';
import { CaptureNotices } from './CaptureNotice';
import { FormOptionField } from './FormOptionField';
import { PrivacyNote } from './PrivacyNote';
import { createStyles } from './styles/PreJoinForm.styles';

interface PreJoinFormProps {
  address: MeetingAddress;
  preview: MeetingPreview;
  onRefusal: (error: Error) => void;
}

export function PreJoinForm({ address, preview, onRefusal }: PreJoinFormProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const isGuest = useAppServices().meetings.isGuest(address);
  const isOnline = useIsOnline();
  const coverage = useLanguageCoverage(address);
  const { media, onLayout } = usePreviewMedia();
  const form = useJoinForm({ address, preview, previewMedia: media }, onRefusal);
  const name = useWatch({ control: form.control, name: 'guest_name' });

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
      <View style={styles.preview} onLayout={onLayout}>
        <View style={styles.avatar}>
          <Avatar name={name} size={80} />
        </View>
        <media.Surface />
        <View style={styles.controls}>
          <CaptureButton media={media.session} device="microphone" size={sizes.control} />
          <CaptureButton media={media.session} device="camera" size={sizes.control} />
          <FlipCameraButton media={media.session} backgroundColor="control" size={sizes.control} />
        </View>
      </View>
      <CaptureNotices media={media.session} />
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
      {!preview.e2ee && (
        <FormOptionField
          control={form.control}
          name="caption_lang"
          label={t('preJoin.captionLanguage')}
          options={getLanguageOptions('caption_lang', coverage)}
        />
      )}
      <PrivacyNote meeting={preview} />
      <SubmitButton form={form} label={t('preJoin.join')} isDisabled={!isOnline} />
    </FormScreen>
  );
}
