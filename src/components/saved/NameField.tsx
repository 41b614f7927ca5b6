import type { ComponentType, ReactElement } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { countNameCharacters, MAX_NAME_LENGTH } from "../../modules/saved/name";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII, SPACING } from "../../theme/metrics";
import { useTheme } from "../../theme/ThemeContext";
import { FONT_FAMILIES } from "../../theme/typography";
import { Icon } from "../Icon";
import { Text } from "../Text";
import type { NameForm } from "./useNameForm";

interface NameFieldProps {
  form: NameForm;
  /** A bottom sheet follows the keyboard only for its own input component. */
  InputComponent?: ComponentType<TextInputProps>;
  onFocus?: () => void;
  /** Controls that follow the field in its row. */
  trailing?: ReactElement;
}

export function NameField({ form, InputComponent = TextInput, onFocus, trailing }: NameFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const characterCount = countNameCharacters(form.name);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.row, styles.field, form.errorMessage !== null && styles.invalidField]}>
          {/* No maxLength: it counts UTF-16 units, and would cut a pasted name without saying so. */}
          <InputComponent
            aria-label="Name"
            placeholder="Name"
            value={form.name}
            onChangeText={form.changeName}
            onSubmitEditing={form.submitName}
            onFocus={onFocus}
            autoFocus
            selectTextOnFocus
            autoCorrect={false}
            enterKeyHint="done"
            submitBehavior="submit"
            keyboardAppearance={isDark ? "dark" : "light"}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            maxFontSizeMultiplier={2}
            style={styles.input}
          />
          <Text
            aria-label={`${characterCount} of ${MAX_NAME_LENGTH} characters`}
            variant="small"
            color={characterCount > MAX_NAME_LENGTH ? "error" : "textMuted"}
            maxFontSizeMultiplier={1.3}
          >
            {characterCount}/{MAX_NAME_LENGTH}
          </Text>
        </View>
        {trailing}
      </View>
      {form.errorMessage !== null && (
        <View style={[styles.row, styles.error]}>
          <Icon name="alert-circle" size={16} color="error" />
          <Text role="alert" variant="caption" color="error" style={styles.errorText}>
            {form.errorMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 8 },
  row: { flexDirection: "row", alignItems: "center" },
  field: { flex: 1, paddingRight: 12, borderRadius: RADII.control, borderWidth: 1, borderColor: colors.accent },
  invalidField: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: SPACING.card,
    paddingRight: 8,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    // The field's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  error: { gap: 5 },
  errorText: { flex: 1 },
}));
