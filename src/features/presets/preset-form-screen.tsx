import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DiscardGuard } from '@/components/overlay/discard-guard';
import { useOverlays } from '@/components/overlay/overlay-context';
import { OffsetField } from '@/components/reminder/offset-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError, FieldMessage, HelpText } from '@/components/ui/field-message';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { SwitchRow } from '@/components/ui/list-row';
import { BackButton, ModalHeader, SubmitButton } from '@/components/ui/modal-header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { CardTextInput } from '@/components/ui/text-input';
import { MAX_PRESET_LABEL_LENGTH } from '@/domain/limits';
import { useRouteParams } from '@/hooks/navigation';
import { SPACING } from '@/theme/metrics';

import { usePresetForm } from './use-preset-form';

export function PresetFormScreen(): ReactElement {
  const { presetId } = useRouteParams('presetForm');
  // A second row can be tapped before this screen covers the list, which changes only `presetId`.
  return <PresetForm key={presetId} presetId={presetId} />;
}

function PresetForm({ presetId }: { presetId: string | undefined }): ReactElement {
  const { showDialog } = useOverlays();
  const {
    preset,
    isDeletedElsewhere,
    input,
    status,
    defaultName,
    errors,
    updateInput,
    savePreset,
    deletePreset,
  } = usePresetForm(presetId);

  async function confirmDelete(): Promise<void> {
    const result = await showDialog({
      icon: 'delete',
      tone: 'overdue',
      title: 'Delete this preset?',
      message: 'Tasks that use it keep their reminders.',
      cancelLabel: 'Keep',
      confirmLabel: 'Delete',
    });
    if (result === 'confirm') deletePreset();
  }

  return (
    <Screen>
      <DiscardGuard {...status} />
      <ModalHeader
        title={preset ? 'Edit preset' : 'New preset'}
        leading={<BackButton />}
        trailing={<SubmitButton label="Save" onPress={savePreset} />}
      />
      <FormScrollView>
        {isDeletedElsewhere && (
          <Notice
            icon="delete"
            message="This preset was deleted on another device. Save to keep it."
            style={styles.notice}
          />
        )}
        <OffsetField
          value={input}
          onChange={updateInput}
          error={errors.offset}
          autoFocus={!preset}
        />
        {preset && <HelpText>Changing this time leaves existing tasks as they are.</HelpText>}
        <SectionHeader title="Name" detail="Optional" />
        <CardTextInput
          label="Name"
          placeholder={defaultName ?? 'Name'}
          value={input.name}
          onChangeText={(name) => updateInput({ name })}
          returnKeyType="done"
          hasError={errors.name !== null}
        />
        <FieldMessage error={errors.name} text={input.name} maxLength={MAX_PRESET_LABEL_LENGTH} />
        <Card style={styles.section}>
          <SwitchRow
            title="Default for new tasks"
            isOn={input.isDefault}
            onChange={(isDefault) => updateInput({ isDefault })}
          />
        </Card>
        {errors.isDefault !== null && <FieldError message={errors.isDefault} />}
        {preset && !isDeletedElsewhere && (
          <Button
            label="Delete preset"
            icon="delete"
            variant="secondaryDestructive"
            onPress={confirmDelete}
            style={styles.section}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.xs },
  section: { marginTop: SPACING.lg },
});
