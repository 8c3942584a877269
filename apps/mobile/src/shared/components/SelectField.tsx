import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/theme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/SelectField.styles';
import { createStyles as createFieldStyles } from './styles/TextField.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  icon?: IconName;
  error?: string;
}

/** A form field that opens a picker. */
export function SelectField({
  label,
  value,
  onPress,
  icon = 'chevron-down',
  error,
}: SelectFieldProps): ReactNode {
  const styles = useStyles(createStyles);
  const fieldStyles = useStyles(createFieldStyles);
  return (
    <View style={fieldStyles.container}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={() => onPress()}
        style={[fieldStyles.field, styles.field, Boolean(error) && fieldStyles.invalid]}
      >
        <Text numberOfLines={2} style={styles.value}>
          {value}
        </Text>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
