import { useAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import type { IconName, SheetAction } from '@/shared/components';
import type { LiveMeeting } from '@/shared/services/meetings';
import { isAiEnabled } from '@/shared/utils/isAiEnabled';

import { areCaptionsHiddenAtom } from '../state';
import type { LanguageField } from '../utils/languageOptions';

/** The menu entries of the AI features that the host has turned on. */
export function useSpeechActions(
  meeting: LiveMeeting | null,
  onOpenPicker: (field: LanguageField) => void,
): (SheetAction | false)[] {
  const { t } = useTranslation('speech');
  const [areCaptionsHidden, setAreCaptionsHidden] = useAtom(areCaptionsHiddenAtom);
  if (!meeting || !isAiEnabled(meeting)) return [];

  const createPickerAction = (field: LanguageField, icon: IconName): SheetAction => ({
    label: t(`languages.${field}.title`),
    icon,
    onPress: () => onOpenPicker(field),
  });
  return [
    meeting.ai_captions && {
      label: t(areCaptionsHidden ? 'captions.show' : 'captions.hide'),
      icon: 'text-outline',
      onPress: () => setAreCaptionsHidden(!areCaptionsHidden),
    },
    (meeting.ai_captions || meeting.ai_minutes) &&
      createPickerAction('caption_lang', 'language-outline'),
    meeting.ai_interpretation && createPickerAction('interpret_lang', 'headset-outline'),
    createPickerAction('spoken_lang', 'mic-outline'),
  ];
}
