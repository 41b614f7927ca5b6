import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState, type ReactElement, type Ref } from "react";
import { ActivityIndicator, TextInput, View, type TextInputProps } from "react-native";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII } from "../../theme/metrics";
import { useTheme } from "../../theme/ThemeContext";
import { TEXT_STYLES } from "../../theme/typography";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  text: string;
  onTextChange: (text: string) => void;
  isBusy?: boolean;
  /** A sheet makes room for the keyboard only if its own input component has the focus. */
  isInSheet?: boolean;
  inputRef?: Ref<TextInput>;
}

export function SearchField({
  label,
  text,
  onTextChange,
  isBusy = false,
  isInSheet = false,
  inputRef,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const inputProps = {
    role: "searchbox",
    "aria-label": label,
    placeholder: label,
    value: text,
    onChangeText: onTextChange,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
    autoCapitalize: "none",
    autoCorrect: false,
    enterKeyHint: "search",
    keyboardAppearance: isDark ? "dark" : "light",
    maxFontSizeMultiplier: 1.6,
    placeholderTextColor: colors.textMuted,
    selectionColor: colors.accent,
    style: styles.input,
  } satisfies TextInputProps;

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <View style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator accessibilityLabel="Searching" color={colors.accent} />
        ) : (
          <Icon name="search-outline" color="textMuted" />
        )}
      </View>
      {isInSheet ? <BottomSheetTextInput {...inputProps} /> : <TextInput ref={inputRef} {...inputProps} />}
      {text !== "" && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textMuted"
          label="Clear text"
          onPress={() => onTextChange("")}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  // The icon lies under the input's padding, so a tap on it focuses the input.
  icon: { position: "absolute", left: 13, pointerEvents: "none" },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 42,
    paddingVertical: 8,
    // The border of the field shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));
