import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { MAX_QUERY_LENGTH } from '@/lib/search/query';
import { t } from '@/locales/i18n';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS } from '@/theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface QueryInputProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function QueryInput({
  label,
  value,
  onChangeText,
  ...inputProps
}: QueryInputProps): ReactNode {
  const styles = useStyles(styleSheets);
  const { colors, colorScheme } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={20} color="textSubtle" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSubtle}
        selectionColor={colors.accent}
        keyboardAppearance={colorScheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textSubtle"
          label={t('common.clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    writingDirection: 'rtl',
  },
}));
