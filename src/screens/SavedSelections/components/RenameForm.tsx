import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { NameField } from "../../../components/saved/NameField";
import { useNameForm } from "../../../components/saved/useNameForm";
import type { SavedSelection } from "../../../modules/saved/savedSelection";
import { useAppDispatch } from "../../../store/hooks";
import { renameSelection } from "../../../store/user/selectionThunks";
import { SPACING } from "../../../theme/metrics";

interface RenameFormProps {
  record: SavedSelection;
  onFocus: () => void;
  onClose: () => void;
}

export function RenameForm({ record, onFocus, onClose }: RenameFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useNameForm({
    initialName: record.name,
    onSubmit: (name) => dispatch(renameSelection(record, name)),
    onStored: onClose,
  });
  const buttons = (
    <>
      <IconButton icon="close-outline" label="Cancel" color="textMuted" onPress={onClose} />
      <IconButton icon="checkmark-circle" label="Save name" size={32} color="accent" onPress={form.submitName} />
    </>
  );
  return (
    <View style={styles.form}>
      <NameField form={form} onFocus={onFocus} trailing={buttons} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { padding: SPACING.card, paddingRight: 6 },
});
