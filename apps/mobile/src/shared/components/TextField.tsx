import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { maxFontScales, useStyles, useTheme } from '@/theme';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { createStyles } from './styles/TextField.styles';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  isPassword?: boolean;
  /** Rendered inside the field, after the text. */
  trailing?: ReactNode;
  /** Rendered under the field, opposite the error or hint. */
  footerAction?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  isPassword = false,
  trailing,
  footerAction,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isFollowedByField = (inputProps.enterKeyHint ?? inputProps.returnKeyType) === 'next';

  return (
    <View style={styles.container}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          // Without this, the keyboard closes and opens again on the way to the next field.
          submitBehavior={isFollowedByField ? 'submit' : undefined}
          secureTextEntry={isPassword && !isPasswordVisible}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={maxFontScales.content}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'actions.hidePassword' : 'actions.showPassword')}
            color="textMuted"
            iconSize={22}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.passwordToggle}
          />
        )}
      </View>
      {Boolean(error || hint || footerAction) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="textMuted">
                {hint}
              </Text>
            )}
          </View>
          {footerAction}
        </View>
      )}
    </View>
  );
}
